import { LOOPBACK_HOST } from '../emulatorSettings';

/** Matches a session id in a request's URL or in the response that opens the session. */
const SESSION_ID_PATTERN = /(?:&SID=|\["c",")([^&\s"]+)/;

/**
 * The Firestore emulator keeps the listeners of a client that disappears, and evaluates them on every later write. The
 * tracker records the WebChannel sessions in a client's traffic, so that they can be terminated when the client is gone.
 */
export function createChannelTracker(firestorePort: number) {
  const channelUrl = `http://${LOOPBACK_HOST}:${firestorePort}/google.firestore.v1.Firestore/Listen/channel`;
  const sessionIds = new Set<string>();

  return {
    recordTraffic(text: string): void {
      const sessionId = SESSION_ID_PATTERN.exec(text)?.[1];
      if (sessionId) sessionIds.add(decodeURIComponent(sessionId));
    },
    async terminateChannels(): Promise<void> {
      for (const sessionId of sessionIds) {
        const response = await fetch(`${channelUrl}?VER=8&RID=0&TYPE=terminate&SID=${encodeURIComponent(sessionId)}`);
        await response.body?.cancel();
      }
    },
  };
}
