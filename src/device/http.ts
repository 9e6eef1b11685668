import { fetch } from 'expo/fetch';
import type { HttpFailureKind } from '../core/ports';
import { createHttp } from './createHttp';

// Expo passes on only the system's message: an exception's name on Android, a sentence on iOS.
const UNKNOWN_HOST = /UnknownHostException|Unable to resolve host|hostname could not be found/;
const UNTRUSTED_CERTIFICATE = /CertPathValidatorException|SSLPeerUnverifiedException|Chain validation|certificate/i;

function kindOf(error: unknown): HttpFailureKind {
  const message = String(error);
  if (UNKNOWN_HOST.test(message)) return 'unknownHost';
  return UNTRUSTED_CERTIFICATE.test(message) ? 'untrustedCertificate' : 'unreachable';
}

export const http = createHttp(
  // The header keeps replies out of Android's disk cache, which is not encrypted.
  (url, init) => fetch(url, { ...init, headers: { ...init.headers, 'Cache-Control': 'no-store' } }),
  kindOf,
);
