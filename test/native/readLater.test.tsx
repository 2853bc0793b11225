import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderApp } from '../support/native';
import { keychain } from '../support/native/fakes/secureStore';
import { browser } from '../support/native/fakes/webBrowser';

const { READ_LATER_TOKEN, startReadLater } = host
  .require('tsx/cjs/api')
  .require('../../dev/readLater', __filename);
const LINK = 'https://example.com/essay';

let service;
beforeEach(async () => void (service = await startReadLater()));
afterEach(() => service.close());

test('the secure store holds only a handle, and a link that fails is handed to the browser', async () => {
  const app = await renderApp();
  const { id } = app.network.addPost({ author: 'ada', text: `Worth an hour ${LINK}` });
  await app.signIn();

  await app.relaunch('tuckbird://settings/read-later');
  fireEvent.press(await screen.findByRole('radio', { name: 'linkding' }));
  fireEvent.changeText(screen.getByLabelText('Server address'), service.url);
  fireEvent.changeText(screen.getByLabelText('Token'), READ_LATER_TOKEN);
  await press('Connect');
  await screen.findByText('Account connected');

  const { handle } = await app.backend.store
    .selectFrom('read_later_accounts')
    .select('handle')
    .executeTakeFirst();
  const stored = JSON.stringify([...keychain.items.values()]);
  expect(stored).toContain(handle);
  expect(stored).not.toContain(READ_LATER_TOKEN);

  await app.relaunch(`tuckbird://post/${id}`);
  service.failNext({ status: 503 });
  await press('Save link');
  await press('linkding');
  await screen.findByText('Link not saved');
  await press('Open in browser');
  expect(browser.opened).toEqual([LINK]);

  await press('Save link');
  await press('linkding');
  await screen.findByText(/^Saved to/);
  expect(service.saved).toMatchObject([{ service: 'linkding', body: { url: LINK } }]);
});
