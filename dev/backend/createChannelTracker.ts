import { LOOPBACK_HOST, PROJECT_ID } from '../emulatorSettings';

/** Matches a session id in a request's URL or in the response that opens the session. */
export const SESSION_ID_PATTERN = /(?:&SID=|\["c",")([^&\s"]+)/;
const TARGET_ID_PATTERN = /targetId%22%3A(\d+)/g;
const MAX_MESSAGE_COUNT = 200;
const DATABASE_NAME = `projects/${PROJECT_ID}/databases/(default)`;

/** Matches the request that opens a session. It adds listeners, and only its response contains the session id. */
export const HANDSHAKE_PATTERN = /\/Listen\/channel\?\S*&CVER=/;

/** Matches the SDK's request to end a session. Block it, because an ended session's listeners cannot be removed. */
export const TERMINATION_PATTERN = /TYPE=terminate/;

/**
 * Returns request bodies that remove each of `targetIds`. The emulator skips as many leading messages as the session
 * has already received, which is at most two per target, so the ids are listed three times.
 */
function buildRemovalBodies(targetIds: Set<number>): URLSearchParams[] {
  const repeatedIds = [...targetIds, ...targetIds, ...targetIds];
  const bodies: URLSearchParams[] = [];
  for (let offset = 0; offset < repeatedIds.length; offset += MAX_MESSAGE_COUNT) {
    const batchIds = repeatedIds.slice(offset, offset + MAX_MESSAGE_COUNT);
    const body = new URLSearchParams({ count: String(batchIds.length), ofs: String(offset) });
    for (const [index, removeTarget] of batchIds.entries()) {
      body.append(`req${index}___data__`, JSON.stringify({ database: DATABASE_NAME, removeTarget }));
    }
    bodies.push(body);
  }
  return bodies;
}

/**
 * The Firestore emulator keeps the listeners of a client that disconnects, and evaluates them on every later write. The
 * tracker records the WebChannel sessions in a client's traffic, so that their listeners can be removed afterwards.
 */
export function createChannelTracker(firestorePort: number) {
  const channelUrl = `http://${LOOPBACK_HOST}:${firestorePort}/google.firestore.v1.Firestore/Listen/channel`;
  const sessionIds = new Set<string>();
  const targetIds = new Set<number>();

  return {
    recordTraffic(text: string): void {
      const sessionId = SESSION_ID_PATTERN.exec(text)?.[1];
      if (sessionId) sessionIds.add(decodeURIComponent(sessionId));
      for (const match of text.matchAll(TARGET_ID_PATTERN)) targetIds.add(Number(match[1]));
    },
    /** Leaves the sessions open, because ending one discards the removals that the emulator has not yet processed. */
    async removeListeners(): Promise<void> {
      for (const sessionId of sessionIds) {
        const sessionUrl = `${channelUrl}?VER=8&SID=${encodeURIComponent(sessionId)}&RID=999999&AID=0`;
        for (const body of buildRemovalBodies(targetIds))
          await (await fetch(sessionUrl, { method: 'POST', body })).text();
      }
    },
  };
}
