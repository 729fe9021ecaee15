import type { PostedNotification } from '../../platform';
import type { Body } from '../../protocol/messages';
import { firstCharacters } from '../../util/text';

const MAX_KEY_LENGTH = 2000;
const MAX_TITLE_LENGTH = 200;
const MAX_TEXT_LENGTH = 2000;

function fit(text: string | null, limit: number): string {
  const whole = text?.trim() ?? '';
  const start = firstCharacters(whole, limit);
  return start.length < whole.length ? `${start}…` : whole;
}

function wordsOf({ title, text, chat }: PostedNotification): Pick<PostedNotification, 'title' | 'text'> {
  if (!chat?.text) return { title, text };
  if (!chat.conversation) return { title: chat.sender || title, text: chat.text };
  return { title: chat.conversation, text: chat.sender ? `${chat.sender}: ${chat.text}` : chat.text };
}

/** What the Mac is to show for a notification, or null for one that is not news. */
export function contentOf(notification: PostedNotification): Body<'notif'> | null {
  const { key, pkg, canReply, ongoing, groupSummary, localOnly } = notification;
  if (ongoing || groupSummary || localOnly || key.length > MAX_KEY_LENGTH) return null;
  const words = wordsOf(notification);
  const title = fit(words.title, MAX_TITLE_LENGTH);
  const text = fit(words.text, MAX_TEXT_LENGTH);
  return title || text ? { key, pkg, title, text, canReply } : null;
}
