import type { Interceptor } from '../../../../../stand-in';

/** Lets the server answer, and changes the JSON on its way back. */
export const rewriting =
  (change: (body: ReturnType<typeof JSON.parse>) => unknown): Interceptor =>
  (_call, pass) => {
    const reply = pass();
    return {
      ...reply,
      body: Buffer.from(JSON.stringify(change(JSON.parse(Buffer.from(reply.body).toString()))) ?? ''),
    };
  };

/** Replaces the `Date` header, as a proxy may. */
export const dating =
  (date: () => string): Interceptor =>
  (_call, pass) => {
    const reply = pass();
    return { ...reply, headers: { ...reply.headers, date: date() } };
  };
