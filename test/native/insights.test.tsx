import { fireEvent, screen, within } from '@testing-library/react-native';
import { addHabits } from '../support/habits';
import { goOffline, renderApp } from '../support/native';

const openInsights = async () =>
  fireEvent.press(await screen.findByRole('tab', { name: 'Insights' }));

test('Acceptance 12: with five posts, every chart shows "Not enough activity"', async () => {
  const app = await renderApp();
  addHabits(app.network, 'finn', 5);
  await app.signIn('fivePosts');
  await openInsights();
  expect(await screen.findAllByText('Not enough activity')).toHaveLength(6);
});

test('saved charts are drawn offline on a profile, and a slice opens its posts', async () => {
  const app = await renderApp();
  addHabits(app.network, 'wren', 16);
  await app.signIn();
  await openInsights();
  await screen.findByText(/Last 16 posts/);

  goOffline();
  await app.relaunch('tuckbird://profile/Wren');
  await screen.findByTestId('profile-card');
  await openInsights();
  const kinds = within(await screen.findByTestId('chart-kinds'));
  expect(kinds.getByRole('button', { name: 'Replies: 4 posts, 25%' })).toBeOnTheScreen();
  fireEvent.press(kinds.getByTestId('mark-repost'));
  expect(await screen.findByText('2 of the last 16 posts')).toBeOnTheScreen();
  expect(await screen.findByText('Notice 7')).toBeOnTheScreen();
});
