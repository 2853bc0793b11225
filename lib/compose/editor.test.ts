import { emptyDraft } from './draft';
import { createEditor } from './editor';

test('keystrokes during a save share the next one, and settling waits for it', async () => {
  const saved = [];
  const editor = createEditor(emptyDraft('a'), async ({ text }) => {
    await new Promise(setImmediate);
    saved.push(text);
  });
  editor.change({ text: 'h' });
  await Promise.resolve();
  for (const text of ['he', 'hel', 'hello']) editor.change({ text });

  expect((await editor.settled()).text).toBe('hello');
  expect(saved).toEqual(['h', 'hello']);
});

test.each([true, false])('a draft counts as stored only once its save ends in %s', async (kept) => {
  let finish;
  const saved = new Promise((resolve) => (finish = resolve));
  const editor = createEditor({ text: '' }, () => saved);
  const told = jest.fn();
  editor.change({ text: 'Half a thought' });
  const asked = editor.stored().then(told);
  await new Promise(setImmediate);
  expect(told).not.toHaveBeenCalled();
  finish(kept);
  await asked;
  expect(told).toHaveBeenCalledWith(kept);
});
