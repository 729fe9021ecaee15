// These run inside the phone's frame, so each stands alone.

/** Does to the app's text what Android's font size does. Icons set their size inline, and stay as they are. */
export function scaleText(factor: number) {
  const sheet = (document.getElementById('react-native-stylesheet') as HTMLStyleElement).sheet;
  for (const rule of sheet.cssRules) {
    if (!(rule instanceof CSSStyleRule)) continue;
    for (const measure of ['fontSize', 'lineHeight']) {
      if (rule.style[measure].endsWith('px')) rule.style[measure] = `${parseFloat(rule.style[measure]) * factor}px`;
    }
  }
}

/** Text that is cut off, and controls that are too small or are not named as they read. */
export function layoutFaults(roots: string) {
  const faults: string[] = [];
  const shown = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(`:is(${roots}) :is(${selector})`)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );

  function isCut(text: HTMLElement) {
    const range = document.createRange();
    range.selectNodeContents(text);
    // A preview or a name may end in an ellipsis by design. Its box still has to fit.
    const shortened = getComputedStyle(text).textOverflow === 'ellipsis';
    const ink = (shortened ? text : range).getBoundingClientRect();
    const box = text.getBoundingClientRect();
    // A space at the end of a wrapped line hangs outside the box, so the width comes from scrollWidth.
    if (!shortened && text.scrollWidth > text.clientWidth + 1) return true;

    let scrolls = false;
    for (let outer = text.parentElement; outer; outer = outer.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(outer);
      const edge = outer.getBoundingClientRect();
      scrolls ||= overflowY === 'auto' || overflowY === 'scroll';
      if (overflowX !== 'visible' && (box.left < edge.left - 1 || box.right > edge.right + 1)) return true;
      if (!scrolls && overflowY !== 'visible' && (ink.top < edge.top - 1 || ink.bottom > edge.bottom + 1)) return true;
    }
    return false;
  }

  const texts = shown('[dir="auto"]:not(input)');
  if (texts.length === 0) faults.push('nothing is shown');
  for (const text of texts) if (isCut(text)) faults.push(`cut off: ${text.textContent}`);

  for (const control of shown('input, [role="button"], [role="switch"], [role="tab"], [role="radio"]')) {
    const name = control.getAttribute('aria-label') ?? '';
    const label = texts.find((text) => control.contains(text))?.textContent ?? '';
    if (Math.min(control.offsetWidth, control.offsetHeight) < 48) faults.push(`under 48 dp: ${name}`);
    if (!name.includes(label)) faults.push(`reads "${label}" but is named "${name}"`);
  }
  return faults;
}
