import { DOMParser } from '@xmldom/xmldom';
import { read } from './project';

export function parseXml(path: string) {
  const errorHandler = (_level: string, message: string) => {
    throw new Error(`${path}: ${message}`);
  };
  return new DOMParser({ errorHandler }).parseFromString(read(path), 'text/xml');
}

export const elements = (parent: Document | Element, ...tags: string[]) =>
  tags.flatMap((tag) => Array.from(parent.getElementsByTagName(tag)));

export const attribute = (element: Element, name: string) => element.getAttribute(`android:${name}`) ?? '';

export const nameOf = (element: Element) => attribute(element, 'name');
