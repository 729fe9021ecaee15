import ts from 'typescript';
import { captured, kotlinIn, read } from './project';

const signature = (isAsync: boolean, name: string, arity: number) => `${isAsync ? 'async ' : ''}${name}/${arity}`;

/** What a module's index.ts promises. tsc holds the rest of the app to it. */
export function typeScriptContract(folder: string) {
  const text = read(folder, 'index.ts');
  const { statements } = ts.createSourceFile('index.ts', text, ts.ScriptTarget.Latest, true);
  const declared = statements.find(ts.isClassDeclaration);
  const eventsName = declared.heritageClauses[0].types[0].typeArguments?.[0].getText();
  const events = statements.filter(ts.isTypeAliasDeclaration).find(({ name }) => name.text === eventsName);
  return {
    name: captured(text, /requireNativeModule<\w+>\('(\w+)'\)/g),
    functions: declared.members
      .map(({ name, type, parameters }) =>
        signature(type.getText().startsWith('Promise<'), name.getText(), parameters.length),
      )
      .sort(),
    events: (events?.type.members ?? []).map(({ name }) => name.getText()).sort(),
  };
}

const FUNCTION = /\b(Async)?Function(?:<.+?>)?\("(\w+)"\)(?: Coroutine)? \{(\s*\w+: [\w\s:,.<>?*]+->)?/g;

/** What a module's Kotlin defines. Expo fills in a `Promise` parameter itself, so it does not count. */
export function kotlinContract(main: string) {
  const code = kotlinIn(main)
    .map((file) => file.code)
    .join('\n');
  const arity = (parameters = '') => captured(parameters, /\w+: (\w+)/g).filter((type) => type !== 'Promise').length;
  return {
    code,
    name: captured(code, /\bName\("(\w+)"\)/g),
    functions: [...code.matchAll(FUNCTION)]
      .map(([, async, name, list]) => signature(!!async, name, arity(list)))
      .sort(),
    events: captured(captured(code, /\bEvents\(([^)]*)\)/g).join(), /"(\w+)"/g).sort(),
  };
}
