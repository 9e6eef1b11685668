import { isCrowdedJson } from '@/core/text/crowding';
import { HttpFailure, type Http, type HttpRequest, type HttpResponse } from '@/core/ports';
import { HOUR } from '@/core/support/time';
import { Outage, type OutageKind } from './server';

const TIMEOUT_MS = 20_000;
/** No reply is read past this, so that a wrong server cannot use up the phone's memory. */
const MAX_REPLY_BYTES = 64_000_000;
const MAX_RETRY_AFTER_MS = HOUR;

export type Exchange = Omit<HttpRequest, 'timeoutMs'> & { timeoutMs?: number };

/** One request to the user's server. Rejects with an `Outage` when it is out of reach or not serving anyone. */
export async function exchange(http: Http, request: Exchange): Promise<HttpResponse> {
  const response = await http
    .send({ ...request, timeoutMs: request.timeoutMs ?? TIMEOUT_MS, maxBytes: request.maxBytes ?? MAX_REPLY_BYTES })
    .catch((error: unknown) => {
      throw new Outage(error instanceof HttpFailure ? error.kind : 'unreachable');
    });
  const outage = outageOf(response);
  if (outage) throw new Outage(outage, retryAfterMs(response), response.status);
  return response;
}

function outageOf({ status, headers }: HttpResponse): OutageKind | null {
  if (status === 408) return 'timeout';
  if (status === 429) return 'throttled';
  if (status === 503 && (headers['x-nextcloud-maintenance-mode'] || headers['retry-after'])) return 'maintenance';
  return status >= 502 ? 'gatewayDown' : null;
}

/** The header is a number of seconds or a date, which is measured against the server's own clock. */
function retryAfterMs({ headers }: HttpResponse): number | null {
  const value = headers['retry-after'] ?? '';
  const ms = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.parse(headers.date ?? '');
  return ms > 0 ? Math.min(ms, MAX_RETRY_AFTER_MS) : null;
}

export const isRedirect = ({ status }: HttpResponse): boolean => status >= 300 && status < 400;

/** Undefined when the body is not JSON, or would fill the memory. */
export function jsonOf({ body }: Pick<HttpResponse, 'body'>): unknown {
  try {
    const text = new TextDecoder().decode(body);
    return isCrowdedJson(text) ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}
