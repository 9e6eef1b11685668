import { createElement, useImperativeHandle } from 'react';
import { record } from '../../testing/device';

const COMMANDS = ['goBack', 'goForward', 'reload', 'injectJavaScript'];

/** A host element whose props a test can read and fire. Commands are recorded as `webView.goBack` and so on. */
export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () =>
    Object.fromEntries(COMMANDS.map((name) => [name, (...values) => record(`webView.${name}`, ...values)])),
  );
  return createElement('WebView', props);
}
