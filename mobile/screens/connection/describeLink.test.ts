import { describe, expect, it } from 'vitest';
import { describeLink } from './describeLink';

const ADDRESS = '127.0.0.1:47830';
const down = (route, reason, address = ADDRESS) => describeLink(route, { state: 'down', reason }, address);

describe('a link in words', () => {
  it.each([
    ['wifi', 'no_network', 'Open Wi-Fi settings'],
    ['bluetooth', 'radio_off', 'Open Bluetooth settings'],
    ['bluetooth', 'radio_denied', 'Allow Nearby devices'],
    ['cloud', 'cloud_off', 'Turn on cloud sync'],
    ['cloud', 'not_needed', undefined],
  ])('mends %s that is down for %s with %s', (route, reason, remedy) => {
    expect(down(route, reason).remedy).toBe(remedy);
  });

  it.each(['unreachable', 'no_answer', 'not_local'])('names the address when Wi-Fi is %s', (reason) => {
    expect(down('wifi', reason).why).toContain(ADDRESS);
    expect(down('wifi', reason, null).why).not.toContain('null');
  });

  it('tells a server that is down from a Mac that is not signed in', () => {
    expect(down('cloud', 'unreachable').why).toContain('server could not be reached');
    expect(down('cloud', 'no_answer').why).toContain('same email');
  });
});
