import { isGroup } from '@/lib/messages/conversationId';
import type { Author } from '@/lib/post/types';
import { i18n } from '@/locales/i18n';

export const nameOf = (person?: Author | null) => person?.name || i18n.t('messages.unknownAccount');

export const shortNameOf = (person?: Author | null) => person?.name.split(' ')[0] || nameOf(person);

/** The network does not give apps a group's name. */
export function titleOf(conversationId: string, people: readonly Author[]): string {
  if (!isGroup(conversationId)) return nameOf(people[0]);
  return people.map(shortNameOf).join(i18n.t('messages.nameSeparator')) || i18n.t('messages.group');
}
