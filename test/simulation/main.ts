import { parseArgs } from 'node:util';
import { simulate } from './run';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    runs: { type: 'string', default: '200' },
    trace: { type: 'boolean', default: false },
  },
});
const [firstSeed, runs] = [Number(values.seed), Number(values.runs)];
if (!Number.isSafeInteger(firstSeed) || !Number.isSafeInteger(runs) || runs < 1) {
  console.error('Usage: npm run -s simulate -- [--seed N] [--runs N] [--trace]');
  process.exit(2);
}

const totals: Record<string, number> = {};
const failedSeeds = new Set<number>();
let seed = firstSeed;

function fail(why: unknown): void {
  if (!failedSeeds.has(seed)) console.log(`seed ${seed} failed:`, why);
  failedSeeds.add(seed);
}
process.on('unhandledRejection', fail);

for (; seed < firstSeed + runs; seed++) {
  const story = await simulate(seed, values.trace).catch(fail);
  if (!story) continue;
  if (values.trace) console.log(story.trace.join('\n'));
  if (story.breaches.length > 0) fail(story.breaches[0]);
  for (const [what, amount] of Object.entries(story.totals)) totals[what] = (totals[what] ?? 0) + amount;
}

for (const what of Object.keys(totals).sort()) console.log(`${String(Math.round(totals[what]!)).padStart(10)} ${what}`);
console.log(`${runs} runs from seed ${firstSeed}: ${runs - failedSeeds.size} passed, ${failedSeeds.size} failed`);
process.exitCode = failedSeeds.size > 0 ? 1 : 0;
