import type { Ports } from '@/core/ports';
import { connect } from './sandboxChannel';
import script from './sandboxScript';

/**
 * A worker, although it has no DOM: whether a frame gets a thread of its own is up to the browser, and a busy one
 * cannot be ended. It is made from text that the app holds, so that it also starts offline.
 */
export const startSandbox: Ports['startSandbox'] = (signal) =>
  connect(signal, ({ received, end }) => {
    const url = URL.createObjectURL(new Blob([script], { type: 'text/javascript' }));
    const worker = new Worker(url);
    worker.onmessage = ({ data }) => received(data);
    worker.onerror = end;
    return {
      send: (job) => worker.postMessage(job),
      close() {
        worker.terminate();
        URL.revokeObjectURL(url);
      },
    };
  });
