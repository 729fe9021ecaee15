import { readFileSync } from 'node:fs';

export const OWN_PACKAGE = 'app.hitherly';

const PACKAGES = { system: 'com.android.systemui', own: OWN_PACKAGE };
const KINDS = { open: 'windowOpened', close: 'windowClosed', announce: 'announcement' };
const LANGUAGE = /^language (?<language>\S+): (?<copyLabel>.+) \| (?<cutLabel>.+)$/;
const HEADING = /^(?<label>copy|typing|scrolling|pasting|other) (?<android>\d+) @?(?<pkg>\S+): (?<name>.+)$/;
const STEP =
  /^ {2}(?<at>\d+) (?<kind>open|close|click|toast|announce|write|arrive)( #(?<window>\d+))?( @(?<pkg>[\w.]+))?( (?<className>[\w.]+))?( "(?<description>[^"]*)")?(: (?<texts>.+))?$/;

function toStep({ at, kind, window = -1, pkg, className = '', description = '', texts }, trace) {
  const app = pkg ?? trace.pkg;
  return {
    at: Number(at),
    kind: KINDS[kind] ?? kind,
    pkg: PACKAGES[app] ?? app,
    className: /^[A-Z]/.test(className) ? `android.widget.${className}` : className,
    windowId: Number(window),
    texts: texts?.split(' | ') ?? [],
    description,
  };
}

export function readTraces(file) {
  const traces = [];
  let phone;
  for (const line of readFileSync(new URL(file, import.meta.url), 'utf8').split(/\r?\n/)) {
    if (LANGUAGE.test(line)) phone = LANGUAGE.exec(line).groups;
    else if (HEADING.test(line)) traces.push({ ...phone, ...HEADING.exec(line).groups, steps: [] });
    else if (STEP.test(line)) traces.at(-1).steps.push(toStep(STEP.exec(line).groups, traces.at(-1)));
    else if (line && !line.startsWith('//')) throw new Error(`${file} has a line that makes no sense: ${line}`);
  }
  return traces;
}
