import ts from 'typescript';
import { captured, kotlinIn, read } from './project';

const signature = (isAsync: boolean, name: string, types: string[]) =>
  `${isAsync ? 'async ' : ''}${name}(${types.join(', ')})`;

/** What a module's index.ts promises. tsc holds the rest of the app to it. */
export function typeScriptContract(folder: string) {
  const text = read(folder, 'index.ts');
  const { statements } = ts.createSourceFile('index.ts', text, ts.ScriptTarget.Latest, true);
  const functions = statements.find(ts.isClassDeclaration)?.members ?? [];
  const events = statements.filter(ts.isTypeAliasDeclaration).find(({ name }) => name.text === 'Events');
  const typeOf = ({ type }) => type.getText();
  return {
    name: captured(text, /requireNative(?:Module|View)<.+>\('(\w+)'\)/g),
    functions: functions
      .map((one) => signature(typeOf(one).startsWith('Promise<'), one.name.getText(), one.parameters.map(typeOf)))
      .sort(),
    events: (events?.type.members ?? []).map(({ name }) => name.getText()).sort(),
  };
}

const FUNCTION = /\b(Async)?Function(?:<.+?>)?\("(\w+)"\)(?: Coroutine)? \{(\s*\w+: [\w\s:,.<>?*]+->)?/g;

/** What JavaScript must pass for each type of Kotlin parameter. */
const PASSED_AS = {
  Boolean: 'boolean',
  ByteArray: 'Uint8Array',
  Double: 'number',
  Int: 'number',
  'List<ByteArray>': 'readonly Uint8Array[]',
  Long: 'number',
  String: 'string',
  'String?': 'string | null',
  Uri: 'string',
};

/** Expo fills in a `Promise` parameter itself, so it does not count. */
const typesPassedFor = (parameters = '') =>
  captured(parameters, /\w+: ([\w<>?]+)/g)
    .filter((type) => type !== 'Promise')
    .map((type) => PASSED_AS[type] ?? type);

/** What a module's Kotlin defines. */
export function kotlinContract(main: string) {
  const code = kotlinIn(main)
    .map((file) => file.code)
    .join('\n');
  return {
    code,
    name: captured(code, /\bName\("(\w+)"\)/g),
    functions: [...code.matchAll(FUNCTION)]
      .map(([, async, name, list]) => signature(!!async, name, typesPassedFor(list)))
      .sort(),
    events: captured(captured(code, /\bEvents\(([^)]*)\)/g).join(), /"(\w+)"/g).sort(),
  };
}
