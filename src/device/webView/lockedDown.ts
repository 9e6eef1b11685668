import type { WebViewProps } from 'react-native-webview';

/** What no document in a web view may do, whoever wrote it. */
export const LOCKED_DOWN = {
  // The library hands a link outside this list to whichever app claims it. `onShouldStartLoadWithRequest` decides instead.
  originWhitelist: ['*'],
  allowFileAccess: false,
  allowFileAccessFromFileURLs: false,
  allowUniversalAccessFromFileURLs: false,
  geolocationEnabled: false,
  mediaCapturePermissionGrantType: 'deny',
  thirdPartyCookiesEnabled: false,
  // On iOS this would report addresses to Safe Browsing. Android's opt-out is in the manifest.
  fraudulentWebsiteWarningEnabled: false,
  // A preview loads its link without asking.
  allowsLinkPreview: false,
} satisfies WebViewProps;
