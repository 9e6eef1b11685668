import { screen, waitFor } from '@testing-library/react-native';
import { createServer } from 'node:http';
import { device, endApp, happens, launchApp, launchConnected } from '@/shell/testing/app';
import { press, share, type } from '@/shell/testing/steps';

const LINK = 'https://example.org/rye';

test("a shared page's title is read in its own charset, and typed tags are saved without Enter", async () => {
  const body = Buffer.concat([
    Buffer.from('<meta charset="shift_jis"><title>'),
    Buffer.from('93fa967b', 'hex'),
    Buffer.from('</title>'),
  ]);
  const site = createServer((_, response) => response.writeHead(200, { Connection: 'close' }).end(body));
  await new Promise((resolve) => site.listen(0, '127.0.0.1', resolve));
  site.unref();
  const url = `http://127.0.0.1:${site.address().port}/`;
  const { server } = await launchConnected();

  await share(url);
  await screen.findByDisplayValue('日本');
  site.close();
  await type('Tags', 'food, japan');
  await press('Save');
  await waitFor(() => expect(server.web.find(url)).toMatchObject({ title: '日本', tags: ['food', 'japan'] }));
});

test('a save that fails says so and keeps the form, and can be tried again', async () => {
  const { server, workspace } = await launchConnected();
  jest.spyOn(workspace.library.edit, 'add').mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Add bookmark');
  await type('Title', 'Rye');
  await type('URL', LINK);
  await press('Save');
  await screen.findByText(/Couldn't save the change/);

  await press('Save');
  await waitFor(() => expect(server.web.find(LINK)?.title).toBe('Rye'));
});

test('a share can be filled in and saved while the settings cannot be written', async () => {
  const { server } = await launchConnected();
  const full = jest.spyOn(device.mmkv, 'set').mockImplementation((name) => {
    throw new Error(`Failed to set value for key "${name}"!`);
  });
  await share(LINK, 'Rye');
  await type('Description', 'half a thought');
  await press('Save');
  await waitFor(() => expect(server.web.find(LINK)).toMatchObject({ title: 'Rye', description: 'half a thought' }));
  full.mockRestore();
});

test('a share opens over a half-filled form, which is still there after it is saved', async () => {
  const { server } = await launchConnected();
  await press('Add bookmark');
  await type('Description', 'half a thought');
  await share(LINK, 'Rye');
  await screen.findByDisplayValue(LINK);
  await press('Save');
  await waitFor(() => expect(server.web.find(LINK)).toMatchObject({ title: 'Rye', description: '' }));

  await happens(device.returnToApp);
  await screen.findByDisplayValue('half a thought');
  await press('Close');
  await screen.findByText('Discard your changes?');
});

test('a half-edited bookmark outlives the process, and saving it keeps what the web changed meanwhile', async () => {
  const { server } = await launchConnected({ prepare: (web) => web.add({ url: LINK, title: 'Rye' }) });
  await share(LINK);
  await screen.findByText('Already saved');
  await type('Description', 'half a thought');
  await endApp();
  server.web.edit(server.web.find(LINK).id, { title: 'Rye bread' });

  await launchApp();
  await screen.findByDisplayValue('half a thought');
  await press('Save');
  await waitFor(() =>
    expect(server.web.find(LINK)).toMatchObject({ title: 'Rye bread', description: 'half a thought' }),
  );
  expect(screen.queryByLabelText('URL')).toBeNull();
});
