import { simulate } from '../simulatedDialog';
import type { AuthenticationOutcome } from '../types';

export const canAuthenticate = async (): Promise<boolean> => true;

export async function authenticate(promptMessage: string): Promise<AuthenticationOutcome> {
  const answer = await simulate({
    title: 'Fingerprint or PIN',
    lines: [promptMessage],
    buttons: ['Approve', 'Cancel'],
    isPrivate: false,
  });
  return answer === 'Approve' ? 'approved' : 'refused';
}
