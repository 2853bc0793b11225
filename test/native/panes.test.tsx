import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { press, renderApp } from '../support/native';
import { PHONE, resizeWindow, TABLET } from '../support/native/fakes/layout';

const TITLES = /^(Timeline|Search|Post)$/;
const expectShown = (...titles) =>
  waitFor(() =>
    expect(
      screen.getAllByRole('heading', { name: TITLES }).map(({ props }) => props.children),
    ).toEqual(titles),
  );

async function open(text) {
  const results = await screen.findAllByTestId('listed-post');
  fireEvent.press(results.find((card) => within(card).queryByText(text)));
  await waitFor(() => expect(screen.getByTestId('opened-post')).toHaveTextContent(text));
}

test('a result opens beside its search on a tablet, and over it on a phone', async () => {
  resizeWindow(TABLET);
  const app = await renderApp();
  app.network.addPost({ text: 'Celadon broke green' });
  app.network.addPost({ text: 'Celadon went grey' });
  await app.signIn();
  await press('Search');
  const field = await screen.findByLabelText('Search X');
  await expectShown('Timeline', 'Search');
  resizeWindow(PHONE);
  await expectShown('Search');
  fireEvent.changeText(field, 'celadon');
  fireEvent(field, 'submitEditing');
  await open(/green/);
  await expectShown('Post');

  resizeWindow(TABLET);
  await expectShown('Search', 'Post');
  expect(screen.getByLabelText('Search X') === field).toBe(true);
  await open(/grey/);
  await press('Back');
  await expectShown('Timeline', 'Search');
});
