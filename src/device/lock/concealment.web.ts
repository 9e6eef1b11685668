import type { ViewProps } from 'react-native';
import type { Unsubscribe } from '@/core/ports';

export const CONCEALED = { style: { visibility: 'hidden', opacity: 0 }, 'aria-hidden': true, inert: true } as ViewProps;

/** A page has no say in how the browser shows its tab. */
export const hideFromAppSwitcher = (): Unsubscribe => () => undefined;
