import type { BrowserContext } from 'playwright-core';
import type { Ports } from '@/core/ports';
import { connect } from '@/device/webView/sandboxChannel';
import { askScript, SANDBOX_PAGE } from '@/device/webView/sandboxPage';
import { bundleSandbox } from '../../scripts/buildSandbox.cjs';

let script: string | undefined;

/** A tab plays the phone's unseen web view: the same document, and the same scripts injected from outside. */
export const webViewSandbox =
  (context: BrowserContext, document = SANDBOX_PAGE): Ports['startSandbox'] =>
  async (signal) => {
    const page = await context.newPage();
    const session = await context.newCDPSession(page);
    const inject = (expression: string) => session.send('Runtime.evaluate', { expression });
    await page.setContent(document);
    await session.send('Runtime.enable');
    await session.send('Runtime.addBinding', { name: 'post' });
    await inject('window.ReactNativeWebView = { postMessage: post }');
    return connect(signal, ({ received, end }) => {
      session.on('Runtime.bindingCalled', ({ name, payload }) => name === 'post' && received(JSON.parse(payload)));
      inject((script ??= bundleSandbox('sandbox/inWebView'))).catch(end);
      return { send: (job) => void inject(askScript(job)).catch(end), close: () => void page.close().catch(() => {}) };
    });
  };
