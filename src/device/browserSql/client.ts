import type { Call, Turn, WorkerCalls, WorkerMessage } from './protocol';

const worker = new Worker('/sql/worker.js', { type: 'module' });
const replies = new Map<number, { resolve(result: unknown): void; reject(error: Error): void }>();
let lastId = 0;

/** Whether this tab may use the database. Only one can. */
export const turn = new Promise<Turn>((resolve) => {
  let waited = false;
  worker.addEventListener('message', ({ data }: MessageEvent<WorkerMessage>) => {
    if (!('turn' in data)) return;
    // The other tab may have changed anything that this one read as it started.
    if (waited) location.reload();
    waited = data.turn === 'anotherTab';
    resolve(data.turn);
  });
});

worker.addEventListener('message', ({ data }: MessageEvent<WorkerMessage>) => {
  if (!('id' in data)) return;
  if ('error' in data) replies.get(data.id)?.reject(new Error(data.error));
  else replies.get(data.id)?.resolve(data.result);
  replies.delete(data.id);
});

export function callWorker<Result>(method: keyof WorkerCalls, ...args: unknown[]): Promise<Result> {
  return new Promise((resolve, reject) => {
    const call: Call = { id: ++lastId, method, args };
    replies.set(call.id, { resolve, reject });
    worker.postMessage(call);
  });
}
