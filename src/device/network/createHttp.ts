import { concatUint8Arrays } from 'uint8array-extras';
import { HttpFailure, type Http, type HttpFailureKind, type HttpRequest, type HttpResponse } from '@/core/ports';

type Reply = Pick<Response, 'status' | 'headers' | 'body'>;
type Fetch = (url: string, init: FetchOptions) => Promise<Reply>;

interface FetchOptions extends Pick<HttpRequest, 'method' | 'headers' | 'signal'> {
  body?: BodyInit;
  credentials: 'omit';
  redirect: 'manual';
}

export function createHttp(fetch: Fetch, kindOf: (error: unknown) => HttpFailureKind): Http {
  return {
    async send({ url, method, headers, body, timeoutMs, maxBytes = Infinity, signal }) {
      if (signal?.aborted) throw new HttpFailure('aborted');
      const controller = new AbortController();
      const abort = () => controller.abort();
      let timer: ReturnType<typeof setTimeout> | undefined;
      const heard = () => {
        clearTimeout(timer);
        timer = setTimeout(abort, timeoutMs);
      };

      signal?.addEventListener('abort', abort);
      heard();
      try {
        const reply = await fetch(url, {
          method,
          headers,
          body: body as BodyInit | undefined,
          signal: controller.signal,
          credentials: 'omit',
          redirect: 'manual',
        });
        heard();
        const content = await readBody(reply, maxBytes, heard);
        if (content.truncated) abort();
        return { status: reply.status, headers: Object.fromEntries(reply.headers), ...content };
      } catch (error) {
        throw new HttpFailure(signal?.aborted ? 'aborted' : controller.signal.aborted ? 'timeout' : kindOf(error));
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abort);
      }
    },
  };
}

async function readBody(
  reply: Reply,
  maxBytes: number,
  heard: () => void,
): Promise<Pick<HttpResponse, 'body' | 'truncated'>> {
  const reader = reply.body?.getReader();
  const chunks: Uint8Array[] = [];
  let length = 0;
  while (reader && length <= maxBytes) {
    const { done, value } = await reader.read();
    if (done) break;
    heard();
    chunks.push(value);
    length += value.length;
  }
  return { body: concatUint8Arrays(chunks, length).subarray(0, maxBytes), truncated: length > maxBytes };
}
