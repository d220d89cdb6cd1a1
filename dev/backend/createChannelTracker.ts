import { LOOPBACK_HOST } from '../emulatorSettings';

const CHANNEL_URL_PATTERN = /(\/google\.firestore\.v1\.Firestore\/\w+\/channel)\?\S*?\bSID=([^&\s]+)/;

/**
 * The Firestore emulator keeps the listeners of a client that disappears, and they slow every later write. The tracker
 * records the WebChannel sessions in a client's requests, so that they can be terminated when that client is gone.
 */
export function createChannelTracker(firestorePort: number) {
  const terminationUrls = new Set<string>();
  return {
    recordRequest(requestText: string): void {
      const [, channelPath, sessionId] = CHANNEL_URL_PATTERN.exec(requestText) ?? [];
      if (!sessionId) return;
      terminationUrls.add(
        `http://${LOOPBACK_HOST}:${firestorePort}${channelPath}?VER=8&SID=${sessionId}&RID=0&TYPE=terminate`,
      );
    },
    async terminateChannels(): Promise<void> {
      await Promise.all([...terminationUrls].map(async (url) => (await fetch(url)).text()));
    },
  };
}
