import { fetch } from 'expo/fetch';
import type { HttpFailureKind } from '@/core/ports';
import { createHttp } from './createHttp';

// Expo passes on only the system's message: an exception's name on Android, a sentence in the app's language on iOS.
const UNTRUSTED_CERTIFICATE = /CertPathValidatorException|SSLPeerUnverifiedException|Chain validation|[cz]ertifi[ck]a/i;
const UNKNOWN_HOST = /UnknownHostException|hostname|nom d.hôte|nombre de host/i;

function kindOf(error: unknown): HttpFailureKind {
  const message = String(error);
  if (UNTRUSTED_CERTIFICATE.test(message)) return 'untrustedCertificate';
  return UNKNOWN_HOST.test(message) ? 'unknownHost' : 'unreachable';
}

export const http = createHttp(
  // The header keeps replies out of Android's disk cache, which is not encrypted.
  (url, init) => fetch(url, { ...init, headers: { ...init.headers, 'Cache-Control': 'no-store' } }),
  kindOf,
);
