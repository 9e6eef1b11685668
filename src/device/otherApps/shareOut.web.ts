import { simulate } from '../simulatedDialog';
import type { TitledLink } from '../types';

export async function shareText(text: string): Promise<void> {
  await simulate({ title: 'Share sheet', lines: [text], buttons: ['Close'], isPrivate: true });
}

export const shareLink = ({ title, url }: TitledLink): Promise<void> => shareText(`${title}\n${url}`);
