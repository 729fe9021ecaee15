import { describe, expect, it } from 'vitest';
import { readTraces } from './readTraces';
import { replay } from './replay';

const isCopy = ({ label }) => label === 'copy';

async function misjudged(traces) {
  const names = [];
  for (const trace of traces) {
    const openings = await replay(trace);
    const isRight = isCopy(trace) ? openings.length === 1 && openings[0] : openings.length === 0;
    if (!isRight) names.push(`${trace.label}, ${trace.language}: ${trace.name}`);
  }
  return names;
}

describe('the traces that the detector was built on', () => {
  const [copies, others] = [readTraces('copies.trace'), readTraces('others.trace')];

  it('cover 15 languages, with as many that are not copies', () => {
    expect(new Set(copies.map(({ language }) => language)).size).toBeGreaterThanOrEqual(15);
    expect(others.filter((trace) => !isCopy(trace)).length).toBeGreaterThanOrEqual(copies.filter(isCopy).length);
  });

  it('open the reader exactly once for each copy, after the clip is written', async () => {
    expect(await misjudged(copies)).toEqual([]);
  });

  it('keep it closed for typing, scrolling, pasting and the rest', async () => {
    expect(await misjudged(others)).toEqual([]);
  });
});

describe('the traces that were written afterwards', () => {
  it('are misjudged only where the docs say so', async () => {
    expect(await misjudged(readTraces('later.trace'))).toEqual([
      'copy, en: A link that is fetched first',
      'copy, en: Compose icon with a snackbar',
      'scrolling, en: A long scroll with a selection, before any toolbar tap',
      'other, en: Opens a status bar chip',
      'other, en: Copies a file to a folder',
      'copy, ta: Link menu',
    ]);
  });
});
