import { addTask, openTaskAppStorePage } from './taskApp';
import { device, isAndroid } from '../testing/device';

const LINK = { title: 'Sourdough basics', url: 'https://example.org/bread' };

if (isAndroid) {
  test('a task can follow another, and a double tap is not taken for a missing app', async () => {
    expect(await Promise.all([addTask(LINK), addTask(LINK)])).toEqual(['handedOver', 'handedOver']);
    expect(await addTask(LINK)).toBe('handedOver');
    expect(device.callsTo('startActivity')).toHaveLength(2);
  });

  test('a missing Tasks.org is reported', async () => {
    device.installedApps.delete('org.tasks');
    expect(await addTask(LINK)).toBe('notInstalled');
  });

  test('its page opens in a store, or on the web where there is none', async () => {
    await openTaskAppStorePage();
    device.installedApps.delete('store');
    await openTaskAppStorePage();
    expect(device.callsTo('openURL').flat()).toEqual([
      'market://details?id=org.tasks',
      'https://f-droid.org/packages/org.tasks/',
    ]);
  });
} else {
  test('a task goes to the share sheet', async () => {
    expect(await addTask(LINK)).toBe('handedOver');
    expect(device.callsTo('share')).toEqual([[expect.objectContaining({ message: LINK.title, url: LINK.url })]]);
  });
}
