import { expect, it } from 'vitest';
import { contentOf } from './content';

const PLAIN = { key: 'k', pkg: 'com.chat', title: 'Reception', text: '3 new messages', chat: null, canReply: true };
const shown = (fields) => contentOf({ ...PLAIN, ...fields });

it('shows the latest message of a chat, not its count', () => {
  expect(shown({ chat: { sender: 'Reception', text: 'hi' } })).toMatchObject({ title: 'Reception', text: 'hi' });
});

it('names the sender in a group chat', () => {
  const chat = { conversation: 'Choir', sender: 'Reception', text: 'hi' };
  expect(shown({ chat })).toMatchObject({ title: 'Choir', text: 'Reception: hi' });
});

it('falls back on the plain text when the latest message is a picture', () => {
  expect(shown({ chat: { sender: 'Reception', text: null } })).toMatchObject({
    title: 'Reception',
    text: '3 new messages',
  });
});

it.each(['ongoing', 'groupSummary', 'localOnly'])('skips one that is %s', (flag) => {
  expect(shown({ [flag]: true })).toBeNull();
});

it('skips one with nothing to read', () => {
  expect(shown({ title: null, text: ' \n' })).toBeNull();
});

it.each(['👨‍👩‍👧', '🇯🇵', 'e\u0301', '𠮷'])('cuts a huge text between two of %s', (character) => {
  const { title, text } = shown({ title: character.repeat(50_000), text: `a${character.repeat(50_000)}` });
  expect(title.replaceAll(character, '')).toBe('…');
  expect(text.replaceAll(character, '')).toBe('a…');
  expect([...text].length).toBeLessThanOrEqual(2001);
});
