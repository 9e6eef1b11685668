import { Platform, Share } from 'react-native';
import type { TitledLink } from '../types';

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

/** Android ignores `url` and sends `title` as the subject; iOS ignores `title`. */
export async function shareLink({ title, url }: TitledLink): Promise<void> {
  await Share.share(Platform.OS === 'ios' ? { message: title, url } : { title, message: url }, { subject: title });
}
