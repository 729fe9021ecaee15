import { basename, dirname } from 'node:path';
import { captured, find, kotlinIn } from './project';
import { elements, parseXml } from './xml';

const TOP_LEVEL =
  /^(?:[a-z]+ )*?(?:class|interface|object|fun(?: interface)?|val|typealias) (?:<.+?> )?(?:[\w<>?]+\.)*(\w+)/gm;

/** The full name of everything that the Kotlin below a folder declares at its top level. */
export const declarationsIn = (folder: string) =>
  kotlinIn(folder).flatMap(({ pkg, code }) => captured(code, TOP_LEVEL).map((name) => `${pkg}.${name}`));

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
