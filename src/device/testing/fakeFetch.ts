import { request as plainRequest } from 'node:http';
import { request as secureRequest } from 'node:https';
import { device, inProcess, isAndroid, record } from './device';

const MESSAGES = isAndroid
  ? {
      unknownHost: 'java.net.UnknownHostException: Unable to resolve host: No address associated with hostname',
      untrusted:
        'javax.net.ssl.SSLHandshakeException: java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
      other: 'java.net.ConnectException: Failed to connect',
    }
  : {
      unknownHost: 'A server with the specified hostname could not be found.',
      untrusted: 'The certificate for this server is invalid.',
      other: 'Could not connect to the server.',
    };

/** Expo's native fetch, over real HTTP. Only loopback resolves, so that no test reaches the internet. */
export function fakeFetch(process) {
  class NativeResponse extends globalThis.expo.SharedObject {
    chunks = [];
    get status() {
      return this.reply.statusCode;
    }
    get _rawHeaders() {
      return Object.entries(this.reply.headers).map(([name, value]) => [name, String(value)]);
    }
    receive(reply) {
      this.reply = reply;
      reply.on('data', (chunk) =>
        this.isStreaming ? this.emit('didReceiveResponseData', new Uint8Array(chunk)) : this.chunks.push(chunk),
      );
      reply.on('end', () => {
        this.isComplete = true;
        if (this.isStreaming) this.emit('didComplete');
      });
      reply.on('error', () => {
        this.error = new Error(MESSAGES.other);
        if (this.isStreaming) this.emit('didFailWithError', this.error.message);
      });
    }
    startStreaming = inProcess(process, () => {
      if (this.error) throw this.error;
      const queued = new Uint8Array(Buffer.concat(this.chunks));
      if (this.isComplete) return queued;
      this.isStreaming = true;
      this.emit('didReceiveResponseData', queued);
      return null;
    });
    cancelStreaming() {}
  }

  class NativeRequest {
    constructor(response) {
      this.response = response;
    }
    start = inProcess(process, (url, { method, headers, ...options }, body) => {
      record('fetch', url, { method, headers: Object.fromEntries(headers), ...options });
      if (this.isCancelled) throw new Error('Fetch request has been canceled');
      if (!device.network.isConnected) throw new Error(MESSAGES.other);
      if (new URL(url).hostname !== '127.0.0.1') throw new Error(MESSAGES.unknownHost);
      if (device.localNetwork === 'unasked') setImmediate(() => device.setPresence('inactive'));
      if (device.localNetwork !== 'allowed') throw new Error('The Internet connection appears to be offline.');
      return new Promise((resolve, reject) => {
        const send = url.startsWith('https:') ? secureRequest : plainRequest;
        const length = body ? { 'Content-Length': body.byteLength } : {};
        this.request = send(url, { method, headers: { ...Object.fromEntries(headers), ...length }, agent: false });
        this.request.on('response', (reply) => resolve(this.response.receive(reply)));
        this.request.on('error', ({ code }) =>
          reject(new Error(MESSAGES[/CERT|VERIFY/.test(code) ? 'untrusted' : 'other'])),
        );
        this.request.end(body ? Buffer.from(body) : undefined);
      });
    });
    cancel() {
      this.isCancelled = true;
      this.request?.destroy();
    }
  }

  return { NativeRequest, NativeResponse };
}
