import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';
import { unpack } from '../zips';

/** Presses a button that opens the file picker, and picks a ZIP with these bytes. */
export async function chooseZip(page: Page, button: string, bytes: Uint8Array) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button, exact: true }).click();
  await (
    await chooser
  ).setFiles({ name: 'chosen.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) });
}

/** Presses a button that starts a download, and returns what arrives. */
export async function download(page: Page, button: string) {
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name: button }).click();
  const file = await started;
  const chunks = await (await file.createReadStream()).toArray();
  return { name: file.suggestedFilename(), bytes: new Uint8Array(Buffer.concat(chunks)) };
}

/** Unpacks an export into a folder and opens it from there, as a double click does. */
export async function openExport(page: Page, zip: Uint8Array, folder: string) {
  for (const [name, content] of Object.entries(unpack(zip))) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), content);
  }
  await page.goto(pathToFileURL(path.join(folder, 'index.html')).href);
}
