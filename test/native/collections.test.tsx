import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../support/native';
import { killApp } from '../support/native/appProcess';
import {
  BackgroundTaskResult,
  expireTasks,
  runTasks,
} from '../support/native/fakes/backgroundTask';
import {
  notificationPermission,
  shownNotifications,
  tapNotification,
} from '../support/native/fakes/notifications';
import { keychain } from '../support/native/fakes/secureStore';
import { openDatabases } from '../support/native/fakes/sqlite';
import { registeredTasks } from '../support/native/fakes/taskManager';

// Only a commit changes what a later run finds, so the start and the end of each transaction are
// all the steps that a run can be stopped at.
let mockAtStep;
beforeEach(() => void (mockAtStep = () => {}));
jest.mock('@/platform/sqlite', () => {
  const sqlite = jest.requireActual('@/platform/sqlite');
  async function openConnection(name) {
    const connection = await sqlite.openConnection(name);
    return { ...connection, exec: (sql) => (mockAtStep(), connection.exec(sql)) };
  }
  return { ...sqlite, openConnection };
});

const { Success, Failed } = BackgroundTaskResult;
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

function gathered() {
  const [database] = openDatabases.values();
  const sql = `select postSnapshot ->> 'text' from collection_items join entries using (postId)`;
  return [...database.prepare(sql).raw(true).all().flat()].sort();
}

/** Makes a collection that searches the network, and turns notifications on, as a user would. */
async function setUp() {
  const app = await renderApp();
  app.network.addUser({ handle: 'stranger', followed: false });
  app.network.addPost({ author: 'ada', text: 'First #kiln' });
  await app.signIn();
  await app.relaunch('tuckbird://collections/edit');
  await type('Name', 'Pots');
  await type('Add term', '＃Kiln');
  await press('Also search network', 'switch');
  await press('Save');
  await screen.findByText('Matched #kiln');
  await app.relaunch('tuckbird://settings/background');
  await press('Notifications', 'switch');
  await screen.findByRole('switch', { name: 'Notifications', checked: true });
  await waitFor(async () => {
    const storage = require('@react-native-async-storage/async-storage');
    expect(String(await storage.multiGet(await storage.getAllKeys()))).toMatch(
      /notifications\W+true/,
    );
  });
  return app;
}

test('a background run gathers and notifies, and the notification opens the collection', async () => {
  const app = await setUp();
  for (const author of ['ada', 'stranger'])
    app.network.addPost({ author, text: `${author} #kiln` });
  expect(await app.runInBackground()).toEqual([Success]);
  expect(shownNotifications.map(({ content }) => content.body)).toEqual(['2 new posts in Pots']);

  tapNotification(shownNotifications[0]);
  await app.relaunch();
  await screen.findByRole('heading', { name: 'Pots' });

  await app.relaunch('tuckbird://settings/background');
  await screen.findByText('1 new post, 2 added to collections.');
  act(() => tapNotification(shownNotifications[0]));
  await screen.findByRole('heading', { name: 'Pots' });
});

test.each(['killed', 'expired'])(
  'a run that is %s at any step resumes with no gap or duplicate',
  async (how) => {
    const app = await setUp();
    await app.runInBackground();
    const expected = gathered();
    let step = 0;
    for (let stopped = true; stopped; step++) {
      for (const author of ['ada', 'stranger']) {
        expected.push(`${author} #kiln ${step}`);
        app.network.addPost({ author, text: expected.at(-1) });
      }
      shownNotifications.length = 0;
      stopped = false;
      await new Promise((resolve) => {
        let left = step;
        mockAtStep = () => {
          if (left-- !== 0) return;
          stopped = true;
          if (how === 'expired') expireTasks();
          else resolve(killApp());
        };
        runTasks().then(resolve);
      });

      mockAtStep = () => {};
      expect(await (how === 'killed' ? app.runInBackground() : runTasks())).toEqual([Success]);
      expect(gathered()).toEqual([...expected].sort());
      const announced = shownNotifications.reduce(
        (sum, { content }) => sum + parseInt(content.body),
        0,
      );
      expect({ step, announced }).toEqual({ step, announced: 2 });
    }
    expect(step).toBeGreaterThan(15);
  },
  180_000,
);

test('a run gives up a call that outlasts its time, and says so', async () => {
  const app = await setUp();
  const lift = app.network.fail('home', {
    delay: new Promise(() => {}),
    when: () => (expireTasks(), true),
  });
  expect(await app.runInBackground()).toEqual([Failed]);
  lift();
  await app.relaunch('tuckbird://settings/background');
  await screen.findByText(/It ran out of time/);
});

test('Case (Session): on a locked phone the run is skipped, with no sign-out', async () => {
  const app = await setUp();
  app.network.addPost({ author: 'ada', text: 'Second #kiln' });
  keychain.locked = true;
  expect(await app.runInBackground()).toEqual([Success]);
  expect(openDatabases.size).toBe(0);
  keychain.locked = false;
  await app.runInBackground();
  expect(gathered()).toEqual(['First #kiln', 'Second #kiln']);
});

test('the switches follow the system: the task is unregistered, and a refusal is explained', async () => {
  const app = await renderApp();
  await app.signIn();
  await app.relaunch('tuckbird://settings/background');
  notificationPermission.answer = 'denied';
  await press('Notifications', 'switch');
  await screen.findByText(/Notifications are not allowed/);
  expect(screen.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();

  expect([...registeredTasks.values()]).toEqual([{ minimumInterval: 15 }]);
  await press('Background refresh', 'switch');
  await waitFor(() => expect(registeredTasks.size).toBe(0));
});
