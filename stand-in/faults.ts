import { davError } from './files/xml';
import { empty, HTML, json, reply, withHeaders, type Call, type Reply } from './protocol';

/** Stands between client and server. `pass` lets the server act, and gives its reply. */
export type Interceptor = (call: Call, pass: () => Reply) => Reply;

export const faults = {
  /** Answers without acting. */
  status:
    (status: number, headers: Record<string, string> = {}): Interceptor =>
    () =>
      withHeaders(json({ status: 'error', data: ['Internal error'] }, status), headers),
  /** A proxy's or captive portal's own page. */
  proxyPage:
    (status = 200): Interceptor =>
    () =>
      reply(status, HTML, '<!DOCTYPE html><title>Gateway</title><h1>Sign in to this network</h1>'),
  redirect:
    (location: string, status = 302): Interceptor =>
    () =>
      withHeaders(empty(status), { location }),
  /** Another request is writing the file, which stops readers too. */
  fileLocked: (): Reply => davError(423),
  /** The request never arrives. */
  dropRequest: (): Reply => ({ ...empty(200), connection: 'dropped' }),
  /** The server acts, and its reply is lost. */
  dropReply: (_call: Call, pass: () => Reply): Reply => ({ ...pass(), connection: 'dropped' }),
  /** The server acts, and never answers. */
  hang: (_call: Call, pass: () => Reply): Reply => ({ ...pass(), connection: 'silent' }),
  /** The server acts, and the connection breaks halfway through the body. */
  cutConnection: (_call: Call, pass: () => Reply): Reply => ({ ...pass(), connection: 'cut' }),
  /** The server acts, and half of the body arrives as if it were the whole. */
  cutBody(_call: Call, pass: () => Reply): Reply {
    const whole = pass();
    return { ...whole, body: whole.body.subarray(0, whole.body.length >> 1) };
  },
};
