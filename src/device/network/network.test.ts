import { device } from '../testing/device';
import { network } from './network';

test('before the system has told, the network counts as there, and as metered', async () => {
  device.setNetwork({ isUnknown: true });
  expect(await network.current()).toEqual({ online: true, metered: true });
  device.setNetwork({ isUnknown: false, isConnected: false });
  expect(await network.current()).toEqual({ online: false, metered: false });
});
