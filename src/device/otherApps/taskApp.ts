import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { shareLink } from './shareOut';
import type { TaskOutcome, TitledLink } from '../types';

const FLAG_ACTIVITY_NEW_TASK = 0x10000000;

export async function addTask(link: TitledLink): Promise<TaskOutcome> {
  if (Platform.OS === 'ios') {
    await shareLink(link);
    return 'handedOver';
  }
  try {
    await startActivityAsync('android.intent.action.SEND', {
      // The package is ignored unless the class is named too.
      packageName: 'org.tasks',
      className: 'com.todoroo.astrid.activity.ShareLinkActivity',
      type: 'text/plain',
      extra: { 'android.intent.extra.SUBJECT': link.title, 'android.intent.extra.TEXT': link.url },
      // In its own task it answers at once. Until it answers, no other intent can be sent.
      flags: FLAG_ACTIVITY_NEW_TASK,
    });
    return 'handedOver';
  } catch (error) {
    const isSecondTap = (error as { code?: string }).code === 'E_ACTIVITY_ALREADY_STARTED';
    return isSecondTap ? 'handedOver' : 'notInstalled';
  }
}

/** Any store answers `market:`. A phone with none gets F-Droid's web page. */
export async function openTaskAppStorePage(): Promise<void> {
  await Linking.openURL('market://details?id=org.tasks').catch(() =>
    Linking.openURL('https://f-droid.org/packages/org.tasks/'),
  );
}
