import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import type { HttpFailureKind } from '@/core/ports';
import { createHttp } from './createHttp';
import { pastLocalNetworkPrompt } from './localNetwork';

// Expo passes on only the system's message: an exception's name on Android, a sentence in the app's language on iOS.
const UNTRUSTED_CERTIFICATE = /CertPathValidatorException|SSLPeerUnverifiedException|Chain validation|[cz]ertifi[ck]a/i;
const UNKNOWN_HOST = /UnknownHostException|hostname|nom d.hôte|nombre de host/i;

const HEADERS = {
  // Keeps replies out of any cache on the way.
  'Cache-Control': 'no-store',
  // Android would say "okhttp", which firewalls block. The login starts under this name, so what let that in lets all in.
  'User-Agent': 'Tassel',
};

function kindOf(error: unknown): HttpFailureKind {
  const message = String(error);
  if (UNTRUSTED_CERTIFICATE.test(message)) return 'untrustedCertificate';
  if (message.includes('SocketTimeoutException')) return 'timeout';
  return UNKNOWN_HOST.test(message) ? 'unknownHost' : 'unreachable';
}

const direct = createHttp((url, init) => fetch(url, { ...init, headers: { ...HEADERS, ...init.headers } }), kindOf);

export const http = Platform.OS === 'ios' ? pastLocalNetworkPrompt(direct) : direct;
