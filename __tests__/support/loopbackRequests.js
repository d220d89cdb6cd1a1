const http = require('node:http');
const { URL } = require('node:url');

// After a connection error Firestore probes an external host. These wrappers fail such a request without sending it.
// They also disable connection reuse, because a request can race with an emulator closing an idle connection.

function isExternalUrl(url) {
  const { protocol, hostname } = new URL(url, 'http://invalid');
  return protocol !== 'data:' && hostname !== '127.0.0.1';
}

function createLoopbackFetch(fetch) {
  return async (resource, options) => {
    const url = String(resource.url ?? resource);
    if (isExternalUrl(url)) throw new TypeError(`Request to ${url} refused: tests may reach only 127.0.0.1`);
    const headers = new globalThis.Headers(options?.headers);
    headers.set('Connection', 'close');
    return fetch(resource, { ...options, headers });
  };
}

const READY_STATES = { opened: 1, headersReceived: 2, loading: 3, done: 4 };

/** The subset of `XMLHttpRequest` that Firestore's WebChannel uses, including partial `responseText`. */
class LoopbackXmlHttpRequest {
  readyState = 0;
  status = 0;
  responseText = '';
  withCredentials = false;
  requestHeaders = {};
  responseHeaders = {};

  open(method, url) {
    Object.assign(this, { method, url });
    this.setReadyState(READY_STATES.opened);
  }

  setRequestHeader(name, value) {
    this.requestHeaders[name] = value;
  }

  getResponseHeader(name) {
    return this.responseHeaders[name.toLowerCase()] ?? null;
  }

  getAllResponseHeaders() {
    return Object.entries(this.responseHeaders)
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join('');
  }

  send(body) {
    if (isExternalUrl(this.url)) return this.failRequest();
    const options = { method: this.method, headers: this.requestHeaders, agent: false };
    this.request = http.request(this.url, options, (response) => {
      this.status = response.statusCode;
      this.responseHeaders = response.headers;
      this.setReadyState(READY_STATES.headersReceived);
      response.setEncoding('utf8');
      response.on('data', (text) => {
        this.responseText += text;
        this.setReadyState(READY_STATES.loading);
      });
      response.on('end', () => this.setReadyState(READY_STATES.done));
      response.on('error', () => this.failRequest());
    });
    this.request.on('error', () => this.failRequest());
    this.request.end(body || undefined);
  }

  abort() {
    this.onreadystatechange = null;
    this.request?.destroy();
  }

  failRequest() {
    this.status = 0;
    this.setReadyState(READY_STATES.done);
  }

  setReadyState(readyState) {
    if (this.readyState === READY_STATES.done) return;
    this.readyState = readyState;
    this.onreadystatechange?.();
  }
}

module.exports = { createLoopbackFetch, LoopbackXmlHttpRequest };
