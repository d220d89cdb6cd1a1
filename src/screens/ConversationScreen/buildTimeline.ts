import { getCalendarDate, type Message } from '@sorrel/domain';
import type { UnsentMessage } from '../../hooks/messages';

export interface TimelineRow {
  message: Message;
  /** Set while the server does not have the message. */
  unsentMessage?: UnsentMessage;
  isFirstOfDay: boolean;
  /** True unless the previous message has the same sender and day. */
  isFirstOfSender: boolean;
}

interface TimelineSources {
  /** Newest first. */
  storedMessages: Message[];
  hasOlderMessages: boolean;
  /** Oldest first. */
  unsentMessages: UnsentMessage[];
  timeZone: string;
}

/** Merges the stored and unsent messages into rows, newest first. A message that is in both appears once, as stored. */
export function buildTimeline({
  storedMessages,
  hasOlderMessages,
  unsentMessages,
  timeZone,
}: TimelineSources): TimelineRow[] {
  const storedIds = new Set(storedMessages.map((message) => message.id));
  const entries = [
    ...unsentMessages
      .filter((item) => !storedIds.has(item.id))
      .map((item) => ({ message: item.payload.message, unsentMessage: item }))
      .reverse(),
    ...storedMessages.map((message) => ({ message })),
  ];

  const rows = entries.map((entry, index) => {
    const { createdAt, senderId } = entry.message;
    const previous = entries[index + 1]?.message;
    const isFirstOfDay =
      !previous || getCalendarDate(previous.createdAt, timeZone) !== getCalendarDate(createdAt, timeZone);
    return { ...entry, isFirstOfDay, isFirstOfSender: isFirstOfDay || previous.senderId !== senderId };
  });
  // The layout of a page's oldest row depends on a message that is not loaded, so that row is shown with the next page.
  return hasOlderMessages ? rows.slice(0, -1) : rows;
}
