import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { goOffline, goOnline, renderApp, swipe } from '../support/native';
import { choosePhotos } from '../support/native/fakes/imagePicker';
import { gps, locationPermission } from '../support/native/fakes/location';

const button = (name) => screen.findByRole('button', { name });
const press = async (name) => fireEvent.press(await button(name));
const type = async (text) => fireEvent.changeText(await screen.findByLabelText('Post text'), text);
const toggle = () => screen.getByRole('switch', { name: 'Location' });
const draftsOf = (app) => require('../support/outbox').draftsOf(app.context());

async function openCompose(text) {
  const app = await renderApp();
  await app.signIn();
  await press('Compose');
  await type(text);
  return app;
}

test('Acceptance 8: 281 characters disable Post and the counter shows -1', async () => {
  await openCompose('a'.repeat(281));
  expect(await screen.findByText('-1')).toBeOnTheScreen();
  expect(await button('Post')).toBeDisabled();
  await type('a'.repeat(280));
  expect(await button('Post')).toBeEnabled();
});

test('Acceptance 9: denied, the location toggle reverts and says "Location off"', async () => {
  locationPermission.answer = 'denied';
  await openCompose('Somewhere');
  fireEvent.press(toggle());
  expect(await screen.findByText('Location off')).toBeOnTheScreen();
  expect(toggle()).not.toBeChecked();
  expect(gps.readings).toBe(0);
});

test('a search for places that fails gives its reason, and the post says that it went without', async () => {
  const app = await openCompose('By the river');
  app.network.fail('search', { status: 503 });
  fireEvent.press(toggle());
  await screen.findByText(/Places couldn't be looked up.* X is having trouble/);
  await press('Post');
  expect(await screen.findByText('Posted without location')).toBeOnTheScreen();
});

test('coordinates leave the draft with the toggle, and a photo is posted', async () => {
  const app = await openCompose('By the river');
  app.network.addPost({ place: app.network.addPlace({ name: 'Westminster', ...gps.coords }) });
  fireEvent.press(toggle());
  await screen.findByText('Westminster');
  fireEvent.press(toggle());
  await waitFor(async () => expect(await draftsOf(app)).toMatchObject([{ location: null }]));

  const create = { width: 60, height: 40, channels: 3, background: 'teal' };
  choosePhotos(await host.require('sharp')({ create }).png().toBuffer());
  await press('Add photo');
  await button('Describe photo 1');
  fireEvent.press(await screen.findByRole('button', { name: 'Post', disabled: false }));
  await screen.findByText('Posted');
  const [post] = app.network.postsBy();
  expect([post.placeId, post.mediaIds.length, gps.readings]).toEqual([undefined, 1, 1]);
});

test('a reply outlasts a relaunch, queues offline and goes out on reconnecting', async () => {
  const app = await renderApp();
  const { id } = app.network.addPost();
  await app.signIn();
  await swipe(id, 'left');
  await type('Well said');
  await waitFor(async () => expect(await draftsOf(app)).toHaveLength(1));

  goOffline();
  await app.relaunch();
  await swipe(id, 'left');
  await screen.findByDisplayValue('Well said');
  await press('Post');
  await screen.findByText('1 post is waiting to be sent');
  goOnline();
  await waitFor(() =>
    expect(app.network.postsBy()[0]).toMatchObject({ typed: 'Well said', replyTo: { id } }),
  );
});
