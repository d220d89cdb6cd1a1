import { LOOPBACK_HOST, PROJECT_ID } from '../emulatorSettings';

/** Matches a session id in a request's URL or in the response that opens the session. */
const SESSION_ID_PATTERN = /(?:&SID=|\["c",")([^&\s"]+)/;
const TARGET_ID_PATTERN = /targetId%22%3A(\d+)/g;
const DATABASE_NAME = `projects/${PROJECT_ID}/databases/(default)`;

/** Matches the SDK's request to end a session. Block it, because an ended session's listeners cannot be removed. */
export const TERMINATION_PATTERN = /TYPE=terminate/;

/**
 * Returns a request body that removes each target up to `maxTargetId`. The emulator skips as many leading messages as
 * the session has already received, so the ids are listed three times.
 */
function buildRemovalBody(maxTargetId: number): URLSearchParams {
  const messageCount = 3 * maxTargetId;
  const body = new URLSearchParams({ count: String(messageCount), ofs: '0' });
  for (let index = 0; index < messageCount; index += 1) {
    const message = { database: DATABASE_NAME, removeTarget: (index % maxTargetId) + 1 };
    body.append(`req${index}___data__`, JSON.stringify(message));
  }
  return body;
}

/**
 * The Firestore emulator keeps the listeners of a client that disconnects, and evaluates them on every later write. The
 * tracker records the WebChannel sessions in a client's traffic, so that their listeners can be removed afterwards.
 */
export function createChannelTracker(firestorePort: number) {
  const channelUrl = `http://${LOOPBACK_HOST}:${firestorePort}/google.firestore.v1.Firestore/Listen/channel`;
  const sessionIds = new Set<string>();
  let maxTargetId = 0;

  return {
    recordTraffic(text: string): void {
      const sessionId = SESSION_ID_PATTERN.exec(text)?.[1];
      if (sessionId) sessionIds.add(decodeURIComponent(sessionId));
      for (const match of text.matchAll(TARGET_ID_PATTERN)) maxTargetId = Math.max(maxTargetId, Number(match[1]));
    },
    async terminateChannels(): Promise<void> {
      for (const sessionId of sessionIds) {
        const sessionUrl = `${channelUrl}?VER=8&SID=${encodeURIComponent(sessionId)}&RID=999999&AID=0`;
        await (await fetch(sessionUrl, { method: 'POST', body: buildRemovalBody(maxTargetId) })).text();
        await (await fetch(`${sessionUrl}&TYPE=terminate`)).text();
      }
    },
  };
}
