import { expect, test } from 'vitest';
import { serverAt } from './server';

test.each([undefined, '', '  '])('a build with the address %j has no server', (url) => {
  expect(serverAt(url, { httpsOnly: false })).toBeNull();
});

test.each(['http://localhost:8080', 'ws://localhost', 'localhost/https://'])('a release refuses %s', (url) => {
  expect(serverAt(url, { httpsOnly: true })).toBeNull();
});

test('a release takes https however it is typed, and a dev client takes http', () => {
  expect(serverAt(' HTTPS://localhost/ ', { httpsOnly: true })).not.toBeNull();
  expect(serverAt('http://localhost:8080', { httpsOnly: false })).not.toBeNull();
});
