import { expect } from '@playwright/test';
import { button } from './actions';

export { button };

export const openDiary = (page) => page.getByRole('tab', { name: 'Diary' }).click();

export async function addNote(page, text) {
  await button(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note', exact: true }).fill(text);
  await button(page, 'Save').click();
  await expect(page.getByTestId('annotation').last()).toContainText(text);
}

export async function addPhoto(page, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await (await choosing).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** The next push that carries this text. The reading place may go up before it, in a push of its own. */
export const pushOf = (page, text) =>
  page.waitForResponse(
    (reply) => reply.url().endsWith('/sync/push') && reply.request().postData().includes(text),
  );
