import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { press, renderApp, swipe } from '../support/native';
import { resizeWindow, TABLET, VIEW_HEIGHT } from '../support/native/fakes/layout';
import { publish } from '../support/numbered';

const mockRendered = [];
jest.mock('@/components/post/LivePost', () => {
  const { Profiler } = require('react');
  const { LivePost } = jest.requireActual('@/components/post/LivePost');
  return {
    LivePost: (props) => (
      <Profiler id={props.post.id} onRender={(id) => mockRendered.push(id)}>
        <LivePost {...props} />
      </Profiler>
    ),
  };
});

const card = (number) =>
  screen
    .queryAllByTestId('listed-post')
    .find((row) => within(row).queryByText(new RegExp(`^Post ${number}\\.`)));
const isUnread = (number) => within(card(number)).queryByLabelText('Unread') !== null;
const feed = () => screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => props.refreshControl);

function scrollTo(y) {
  const size = { width: 390, height: 844 };
  fireEvent.scroll(feed(), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      layoutMeasurement: size,
      contentSize: { ...size, height: 9000 },
    },
  });
}

async function openWith(count) {
  const app = await renderApp();
  const posts = publish(app.network, 1, count);
  await app.signIn();
  await waitFor(() => expect(card(count)).toBeDefined());
  return { app, posts };
}

test('posts in view become read, the rest wait for Mark all read, and a pull brings more', async () => {
  const { app } = await openWith(30);
  const tab = () => screen.getByRole('tab', { name: 'Timeline' }).props.accessibilityHint;
  await waitFor(() => expect(isUnread(30)).toBe(false));
  expect(tab()).toMatch(/^2\d unread$/);

  await press('More options');
  await press('Mark all read');
  await waitFor(() => expect(tab()).toBeUndefined());

  publish(app.network, 31, 60);
  await act(async () => feed().props.refreshControl.props.onRefresh());
  expect(await screen.findByRole('button', { name: '30 new' })).toBeOnTheScreen();
});

test('a filter applies to the cache and outlasts a relaunch', async () => {
  const { app } = await openWith(2);
  app.network.addPost({ text: 'Post 3.', photos: 1 });
  await press('Refresh');
  await waitFor(() => expect(card(3)).toBeDefined());

  await press('Filters');
  await press('Hide posts with images', 'switch');
  expect(card(3)).toBeDefined();
  await press('Apply');
  await waitFor(() => expect([card(3), Boolean(card(2))]).toEqual([undefined, true]));

  await app.relaunch();
  await waitFor(() => expect(card(2)).toBeDefined());
  expect(card(3)).toBeUndefined();
});

test('the place outlasts a rotation and a relaunch', async () => {
  const { app } = await openWith(80);
  const place = () =>
    app.context().db.read(require('@/db/timeline/place').readingPlace('home').read);
  await waitFor(async () => expect(await place()).not.toBeNull());
  scrollTo(40 * VIEW_HEIGHT);
  await waitFor(async () => expect((await place()).at).toBeGreaterThan(0));
  const before = await place();
  const number = Number(
    /\d+/.exec(app.network.postsBy('ada').find(({ id }) => id === before.id).typed),
  );

  const list = feed();
  act(() => resizeWindow(TABLET));
  expect(feed() === list).toBe(true);

  await app.relaunch();
  await waitFor(() => expect(card(number)).toBeDefined());
  expect(card(80)).toBeUndefined();
  expect(await place()).toEqual(before);
});

test('a like, an archive and a read mark each re-render one card', async () => {
  const { app, posts } = await openWith(10);
  await waitFor(() => expect(isUnread(4)).toBe(false));

  async function expectOnly(number, action, done) {
    // Ages tick every half minute in all cards, so the clock is held still.
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await act(async () => {});
    mockRendered.length = 0;
    await action();
    await waitFor(() => expect(done()).toBeTruthy());
    clock.mockRestore();
    expect([...new Set(mockRendered)]).toEqual([posts[number - 1].id]);
  }

  const button = (number, name) => within(card(number)).queryByRole('button', { name });
  await expectOnly(
    9,
    () => fireEvent.press(button(9, 'Like')),
    () => button(9, 'Unlike'),
  );
  expect(isUnread(1)).toBe(true);
  const reading = require('@/services/timeline/reading').readingOf(app.context()).home;
  await expectOnly(
    1,
    () => reading.markRead([posts[0].id]),
    () => !isUnread(1),
  );
  await expectOnly(
    8,
    () => swipe(posts[7].id, 'right'),
    () => button(8, /Archived/),
  );
});

test('a screen reader can archive without swiping', async () => {
  await openWith(1);
  expect(card(1).props.accessibilityActions).toEqual(
    expect.arrayContaining([
      { name: 'archive', label: 'Archive' },
      { name: 'reply', label: 'Reply' },
    ]),
  );
  fireEvent(card(1), 'accessibilityAction', { nativeEvent: { actionName: 'archive' } });
  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
