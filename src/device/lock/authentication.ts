import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { AuthenticationOutcome } from '../types';

/** `isEnrolledAsync` would be false for people who have only a PIN. */
export const canAuthenticate = async (): Promise<boolean> => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

/** Asks for biometrics, with the device's PIN as the fallback. */
export async function authenticate(promptMessage: string): Promise<AuthenticationOutcome> {
  try {
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return 'approved';
    return (await canAuthenticate()) ? 'refused' : 'unprotected';
  } catch {
    // Android rejects when it has no activity to show the prompt in.
    return 'refused';
  }
}
