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
