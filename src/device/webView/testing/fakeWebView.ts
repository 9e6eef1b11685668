import { createElement, useImperativeHandle, useState } from 'react';

const COMMANDS = ['goBack', 'goForward', 'reload', 'injectJavaScript'];

/** A host element whose props a test can read and fire. `commands` lists what it was told, as `[name, ...arguments]`. */
export function WebView({ ref, ...props }) {
  const [commands] = useState([]);
  useImperativeHandle(ref, () =>
    Object.fromEntries(COMMANDS.map((name) => [name, (...values) => void commands.push([name, ...values])])),
  );
  return createElement('WebView', { ...props, commands });
}
