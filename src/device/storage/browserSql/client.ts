import type { Call, Reply } from './protocol';

/** Started by public/index.html, so that SQLite loads while the app does. */
declare const sqlWorker: Worker;

const replies = new Map<number, { resolve(result: unknown): void; reject(error: Error): void }>();
let lastId = 0;

sqlWorker.addEventListener('message', ({ data }: MessageEvent<Reply>) => {
  if ('error' in data) replies.get(data.id)?.reject(new Error(data.error));
  else replies.get(data.id)?.resolve(data.result);
  replies.delete(data.id);
});

export function callWorker<Result>(method: Call['method'], ...args: unknown[]): Promise<Result> {
  return new Promise((resolve, reject) => {
    const call: Call = { id: ++lastId, method, args };
    replies.set(call.id, { resolve, reject });
    sqlWorker.postMessage(call);
  });
}
