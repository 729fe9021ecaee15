import { describe, expect, test } from 'vitest';
import { kotlinContract, typeScriptContract } from './contract';
import { captured, MODULES, read } from './project';

describe.each(MODULES)('$name', ({ folder, main }) => {
  const { code, ...defined } = kotlinContract(main);

  test('has the same name, functions, arities and events in Kotlin as in TypeScript', () => {
    expect(defined.functions).not.toEqual([]);
    expect(defined).toEqual(typeScriptContract(folder));
  });

  test('sends exactly the events that it declares', () => {
    expect([...new Set(captured(code, /\bsendEvent\(\s*"(\w+)"/g))].sort()).toEqual(defined.events);
  });

  test('writes the arrow in a coroutine with no parameters, without which its overload is ambiguous', () => {
    expect(captured(code, /"(\w+)"\) Coroutine \{(?!\s*(?:->|\w+: ))/g)).toEqual([]);
  });
});

test('the service starts the headless task that JavaScript registers', () => {
  const { folder, main } = MODULES.find(({ name }) => name === 'presence');
  const taskIn = (text) => /SERVICE_TASK = ['"](\w+)/.exec(text)[1];
  expect(taskIn(kotlinContract(main).code)).toBe(taskIn(read(folder, 'index.ts')));
});
