import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { isAndroid } from '@/device/testing/device';
import { device, launchConnected } from './testing/app';
import { press } from './testing/steps';

const BREAD = { url: 'https://example.org/bread?a=1&b=2#top', title: 'Sourdough basics' };

const launch = () => launchConnected({ prepare: (web) => web.add(BREAD) });

test('acceptance check 9: Open in browser hands the same URL to the default browser', async () => {
  await launch();
  await fireEvent.press(await screen.findByText(BREAD.title));
  await press('Open in browser');
  await waitFor(() => expect(device.callsTo('openURL')).toEqual([[BREAD.url]]));
});

test('acceptance check 10: the alarm opens a new task with the title and the URL', async () => {
  await launch();
  await press('Add task');
  const intent = {
    packageName: 'org.tasks',
    className: 'com.todoroo.astrid.activity.ShareLinkActivity',
    type: 'text/plain',
    extra: { 'android.intent.extra.SUBJECT': BREAD.title, 'android.intent.extra.TEXT': BREAD.url },
    flags: 0x10000000,
  };
  await waitFor(() =>
    isAndroid
      ? expect(device.callsTo('startActivity')).toEqual([['android.intent.action.SEND', intent]])
      : expect(device.callsTo('share')).toMatchObject([[{ message: BREAD.title, url: BREAD.url }]]),
  );
});

if (isAndroid) {
  test('a missing task app is named, and its store page offered', async () => {
    device.installedApps.delete('org.tasks');
    await launch();
    await press('Add task');
    await screen.findByText('Task app not installed');
    await press('Open store page');
    await waitFor(() => expect(device.callsTo('openURL')).toEqual([['market://details?id=org.tasks']]));
  });
}
