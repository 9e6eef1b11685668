import { createContext, type ReactNode } from 'react';

/** An overlay is drawn elsewhere in the tree. This gives it the providers that surround the place that opened it. */
export const OverlayProviders = createContext((overlay: ReactNode): ReactNode => overlay);
