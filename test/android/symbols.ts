import { basename, dirname } from 'node:path';
import { captured, find, kotlinIn } from './project';
import { elements, parseXml } from './xml';

const TOP_LEVEL =
  /^(?:[a-z]+ )*?(?:class|interface|object|fun(?: interface)?|val|typealias) (?:<.+?> )?(?:[\w<>?]+\.)*(\w+)/gm;

const fullNames = (pkg: string, code: string) => captured(code, TOP_LEVEL).map((name) => `${pkg}.${name}`);

/** The full name of everything that the Kotlin below a folder declares at its top level. */
export const declarationsIn = (folder: string) => kotlinIn(folder).flatMap(({ pkg, code }) => fullNames(pkg, code));

/** Those that another Gradle project may import. */
export const publicDeclarationsIn = (folder: string) =>
  kotlinIn(folder).flatMap(({ pkg, code }) => fullNames(pkg, code.replace(/^(internal|private) .*/gm, '')));

export const importsIn = (code: string) => captured(code, /^import ([\w.]+)/gm);

/** What needs no import: Kotlin's and Java's own, a module's `R`, and the words of Expo's module definitions. */
const ALWAYS_IN_SCOPE = `
  Any Array ArrayDeque Boolean Byte ByteArray CharSequence Deprecated Double Exception IllegalArgumentException
  IllegalStateException Int Iterator List Long Map MutableList Nothing Pair Runnable RuntimeException
  SecurityException String Suppress Synchronized System Throwable Unit Volatile
  R T
  AsyncFunction Events Function Name OnActivityEntersForeground OnCreate OnDestroy OnStartObserving OnStopObserving
`.split(/\s+/);

/** The capitalised names in a file that it neither imports nor declares, and that its package does not declare. */
export function unknownTypesIn(code: string, declaredInPackage: string[]) {
  const known = new Set([
    ...ALWAYS_IN_SCOPE,
    ...[...declaredInPackage, ...importsIn(code)].map((name) => name.split('.').at(-1)),
    ...captured(code, /\b(?:class|interface|object) (\w+)/g),
  ]);
  const body = code.replace(/"(?:\\.|[^"\\\n])*"|\bView\(\w+::class\)/g, '');
  return [...new Set(captured(body, /(?<![.\w])([A-Z]\w*[a-z]\w*|UUID)\b/g))].filter((name) => !known.has(name));
}

/** The functions and values of our other modules that a file uses without importing them. */
export function unimportedIn(code: string, declaredElsewhere: string[]) {
  // Outside a module's own class, `context` is a parameter or a member.
  const isOurs = (name: string) => name !== 'context' || code.includes(': Module()');
  const isUsed = (name: string) => isOurs(name) && new RegExp(`\\b${name}\\b`).test(code);
  return declaredElsewhere.filter((name) => isUsed(name.split('.').at(-1)) && !importsIn(code).includes(name));
}

/** Every resource of a source set, as `type/name`. */
export const resourcesIn = (main: string) =>
  find(main, 'res/*/*').flatMap((path) => {
    const [type] = basename(dirname(path)).split('-');
    if (type !== 'values') return `${type}/${basename(path).split('.')[0]}`;
    const { documentElement } = parseXml(path);
    return elements(documentElement, '*')
      .filter(({ parentNode }) => parentNode === documentElement)
      .map((value) => `${value.tagName.replace(/.*-array/, 'array')}/${value.getAttribute('name')}`);
  });

/** The resources that an XML file names, as `type/name`. Android's own are left out. */
export const resourcesNamedIn = (path: string) =>
  captured(parseXml(path).documentElement.toString(), /[">]@(\w+\/[\w.]+)/g);
