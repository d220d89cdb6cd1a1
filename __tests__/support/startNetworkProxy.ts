import { on, once } from 'node:events';
import net from 'node:net';
import {
  createChannelTracker,
  HANDSHAKE_PATTERN,
  SESSION_ID_PATTERN,
  TERMINATION_PATTERN,
} from '../../dev/backend/createChannelTracker';
import { LOOPBACK_HOST } from '../../dev/emulatorSettings';

const SERVICES = ['auth', 'firestore', 'functions'];
const HANDSHAKE_TIMEOUT_MS = 10_000;

async function waitForSessionId(upstream) {
  const signal = AbortSignal.timeout(HANDSHAKE_TIMEOUT_MS);
  try {
    for await (const [bytes] of on(upstream, 'data', { signal, close: ['close'] })) {
      if (SESSION_ID_PATTERN.test(bytes.toString())) return;
    }
  } catch (error) {
    console.warn(`No session id within ${HANDSHAKE_TIMEOUT_MS} ms, so the session's listeners leak`, error);
  }
}

/**
 * Starts a TCP proxy in front of each emulator. Its modes are `connected`, `cut` (connections are reset), `stalled`
 * (no bytes pass) and `losingResponses` (a request arrives, then its connection is reset).
 */
export async function startNetworkProxy(targetPorts) {
  const links = Object.fromEntries(SERVICES.map((service) => [service, { mode: 'connected', clients: new Set() }]));
  const channelTracker = createChannelTracker(targetPorts.firestore);
  const upstreams = [];
  /** An upstream socket outlives its client until its handshake settles, so that the tracker reads the session id. */
  const handshakesByUpstream = new Map();
  let oneWayDelayMs = 0;

  function runAfterDelay(action) {
    if (oneWayDelayMs > 0) setTimeout(action, oneWayDelayMs);
    else action();
  }

  function forwardRequests(link, client, upstream) {
    link.clients.add(client);
    client.on('data', (bytes) => {
      const channelText = link === links.firestore ? bytes.toString() : '';
      if (TERMINATION_PATTERN.test(channelText)) return client.destroy();
      if (link.mode === 'stalled') return;
      channelTracker.recordTraffic(channelText);
      if (HANDSHAKE_PATTERN.test(channelText)) handshakesByUpstream.set(upstream, waitForSessionId(upstream));
      runAfterDelay(() => upstream.write(bytes));
    });
    // `close` follows every error.
    client.on('error', () => {});
    client.on('close', async () => {
      link.clients.delete(client);
      await handshakesByUpstream.get(upstream);
      runAfterDelay(() => upstream.end());
    });
  }

  function forwardResponses(link, upstream, client) {
    upstreams.push(upstream);
    upstream.on('data', (bytes) => {
      if (link === links.firestore) channelTracker.recordTraffic(bytes.toString());
      if (link.mode === 'losingResponses') client.destroy();
      else if (link.mode !== 'stalled') runAfterDelay(() => client.write(bytes));
    });
    upstream.on('error', () => client.destroy());
    upstream.on('close', () => runAfterDelay(() => client.end()));
  }

  async function startServer(service) {
    const link = links[service];
    link.server = net.createServer({ noDelay: true }, (client) => {
      if (link.mode === 'cut') return client.destroy();
      const upstream = net.connect({ host: LOOPBACK_HOST, port: targetPorts[service], noDelay: true });
      forwardRequests(link, client, upstream);
      forwardResponses(link, upstream, client);
    });
    await once(link.server.listen(0, LOOPBACK_HOST), 'listening');
    return [service, link.server.address().port];
  }

  function setMode(mode, services = SERVICES) {
    for (const service of services) {
      const link = links[service];
      // A stalled connection has dropped bytes, so it cannot continue.
      if (mode === 'cut' || link.mode === 'stalled') link.clients.forEach((client) => client.destroy());
      link.mode = mode;
    }
  }

  return {
    ports: Object.fromEntries(await Promise.all(SERVICES.map(startServer))),
    setMode,
    setRoundTripDelay(delayMs) {
      oneWayDelayMs = delayMs / 2;
    },
    async stop() {
      setMode('cut');
      for (const link of Object.values(links)) link.server.close();
      await Promise.all(handshakesByUpstream.values());
      for (const upstream of upstreams) upstream.destroy();
      await channelTracker.removeListeners();
    },
  };
}
