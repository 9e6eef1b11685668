import { createElement, useEffect, useImperativeHandle, useState } from 'react';
// Loaded up front: compiling it for the first time can take longer than a page is given.
import { parseWithoutDom } from '@/sandbox/parseWithoutDom';

const COMMANDS = ['goBack', 'goForward', 'reload', 'injectJavaScript'];

/** A host element whose props a test can read and fire. `commands` lists what it was told, as `[name, ...arguments]`. */
function PlainWebView({ ref, ...props }) {
  const [commands] = useState([]);
  useImperativeHandle(ref, () =>
    Object.fromEntries(COMMANDS.map((name) => [name, (...values) => void commands.push([name, ...values])])),
  );
  return createElement('WebView', { ...props, commands });
}

/** Loads, and runs the scripts that it is given, with linkedom for a DOM. */
function RunningWebView({ ref, ...props }) {
  const [page] = useState(() => {
    const context = require('node:vm').createContext({
      URL,
      TextEncoder,
      atob,
      TextDecoder,
      performance,
      DOMParser: class {
        parseFromString = parseWithoutDom;
      },
      ReactNativeWebView: { postMessage: (data) => setTimeout(() => props.onMessage({ nativeEvent: { data } })) },
    });
    return Object.assign(context, { window: context });
  });
  useImperativeHandle(ref, () => ({ injectJavaScript: (script) => require('node:vm').runInContext(script, page) }));
  useEffect(() => void props.onLoad(), []);
  return createElement('WebView', props);
}

export const WebView = (props) => createElement(props.testID === 'sandbox' ? RunningWebView : PlainWebView, props);
