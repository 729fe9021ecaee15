import { describe, expect, test } from 'vitest';
import { kotlinContract, typeScriptContract } from './contract';
import { BRIDGED, captured } from './project';

describe.each(BRIDGED)('$name', ({ folder, main }) => {
  const { code, ...defined } = kotlinContract(main);

  test('has the same name, functions, argument types and events in Kotlin as in TypeScript', () => {
    expect([...defined.functions, ...defined.events]).not.toEqual([]);
    expect(defined).toEqual(typeScriptContract(folder));
  });

  test('sends exactly the events that it declares', () => {
    const sent = [...captured(code, /\bsendEvent\(\s*"(\w+)"/g), ...captured(code, /\bval (\w+) by EventDispatcher/g)];
    expect([...new Set(sent)].sort()).toEqual(defined.events);
  });

  test('makes its JSON with jsonOf, which mends the broken characters that Hermes stops at', () => {
    expect(captured(code, /^import (org\.json\.\w+)/gm)).toEqual([]);
  });

  test('writes the arrow in a coroutine with no parameters, without which its overload is ambiguous', () => {
    expect(captured(code, /"(\w+)"\) Coroutine \{(?!\s*(?:->|\w+: ))/g)).toEqual([]);
  });
});
