import { once } from 'node:events';
import net from 'node:net';
import { createChannelTracker, TERMINATION_PATTERN } from '../../dev/backend/createChannelTracker';
import { LOOPBACK_HOST } from '../../dev/emulatorSettings';

const SERVICES = ['auth', 'firestore', 'functions'];

/**
 * Starts a TCP proxy in front of each emulator. Its modes are `connected`, `cut` (connections are reset), `stalled`
 * (no bytes pass) and `losingResponses` (a request arrives, then its connection is reset).
 */
export async function startNetworkProxy(targetPorts) {
  const links = Object.fromEntries(SERVICES.map((service) => [service, { mode: 'connected', sockets: new Set() }]));
  const channelTracker = createChannelTracker(targetPorts.firestore);
  let oneWayDelayMs = 0;

  function runAfterDelay(action) {
    if (oneWayDelayMs > 0) setTimeout(action, oneWayDelayMs);
    else action();
  }

  function forwardBytes(link, source, destination, isResponse) {
    link.sockets.add(source);
    source.setNoDelay();
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      link.sockets.delete(source);
      runAfterDelay(() => destination.end());
    });
    source.on('data', (bytes) => {
      const channelText = link === links.firestore ? bytes.toString() : '';
      channelTracker.recordTraffic(channelText);
      if (TERMINATION_PATTERN.test(channelText)) source.destroy();
      else if (link.mode === 'losingResponses' && isResponse) destination.destroy();
      else if (link.mode !== 'stalled') runAfterDelay(() => destination.write(bytes));
    });
  }

  async function startServer(service) {
    const link = links[service];
    link.server = net.createServer((client) => {
      if (link.mode === 'cut') return client.destroy();
      const upstream = net.connect(targetPorts[service], LOOPBACK_HOST);
      forwardBytes(link, client, upstream, false);
      forwardBytes(link, upstream, client, true);
    });
    await once(link.server.listen(0, LOOPBACK_HOST), 'listening');
    return [service, link.server.address().port];
  }

  function setMode(mode, services = SERVICES) {
    for (const service of services) {
      const link = links[service];
      // A stalled connection has dropped bytes, so it cannot continue.
      if (mode === 'cut' || link.mode === 'stalled') link.sockets.forEach((socket) => socket.destroy());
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
      await channelTracker.terminateChannels();
    },
  };
}
