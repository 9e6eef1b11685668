import { createStore } from 'zustand/vanilla';
import type { Ports } from '@/core/ports';
import { connect, type Channel } from './sandboxChannel';
import { askScript } from './sandboxPage';

export interface WantedView extends Channel {
  key: number;
  ref: { current: { injectJavaScript(script: string): void } | null };
}

/** A web view exists only as part of the screen, so `SandboxViews` draws one for each of these. */
export const wantedViews = createStore<WantedView[]>(() => []);
let started = 0;

export const startSandbox: Ports['startSandbox'] = (signal) =>
  connect(signal, (channel) => {
    const view: WantedView = { ...channel, key: ++started, ref: { current: null } };
    wantedViews.setState((views) => [...views, view], true);
    return {
      send: (job) => (view.ref.current ? view.ref.current.injectJavaScript(askScript(job)) : channel.end()),
      close: () => wantedViews.setState((views) => views.filter((other) => other !== view), true),
    };
  });
