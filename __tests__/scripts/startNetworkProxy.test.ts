import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { LOOPBACK_HOST } from '../../dev/emulatorSettings';
import { startNetworkProxy } from '../support/startNetworkProxy';

const TARGET_ID = 1002;
const SESSION_ID = 'session-1';
const HANDSHAKE_DURATION_MS = 100;

/** Starts a server that responds to a WebChannel handshake late, as a busy emulator does, and records other requests. */
async function startChannelServer() {
  const sessionRequests = [];
  const server = http.createServer(async (request, response) => {
    const { searchParams } = new URL(request.url, `http://${LOOPBACK_HOST}`);
    if (searchParams.has('SID')) {
      const firstMessage = JSON.parse(new URLSearchParams(await text(request)).get('req0___data__'));
      sessionRequests.push({ sessionId: searchParams.get('SID'), removeTarget: firstMessage?.removeTarget });
      return response.end();
    }
    response.flushHeaders();
    setTimeout(() => response.end(`[[0,["c","${SESSION_ID}"]]]`), HANDSHAKE_DURATION_MS);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return { server, sessionRequests };
}

function sendHandshake(port) {
  const url = `http://${LOOPBACK_HOST}:${port}/google.firestore.v1.Firestore/Listen/channel?VER=8&CVER=22`;
  const body = new URLSearchParams({ req0___data__: JSON.stringify({ addTarget: { targetId: TARGET_ID } }) });
  return http
    .request(url, { method: 'POST', agent: false })
    .on('error', () => {})
    .end(body.toString());
}

test.each([
  ['the client aborts', ({ request }) => request.destroy()],
  ['the proxy cuts', ({ proxy }) => proxy.setMode('cut')],
])('removes the listeners of a session whose handshake %s', async (_description, interruptHandshake) => {
  const { server, sessionRequests } = await startChannelServer();
  const proxy = await startNetworkProxy({ firestore: server.address().port });
  const request = sendHandshake(proxy.ports.firestore);
  await once(server, 'request');

  interruptHandshake({ request, proxy });
  await proxy.stop();
  server.close();

  expect(sessionRequests).toEqual([{ sessionId: SESSION_ID, removeTarget: TARGET_ID }]);
});
