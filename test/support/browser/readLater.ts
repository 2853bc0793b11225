import { READ_LATER_TOKEN, startReadLater } from '@/dev/readLater';

export const LINK = 'https://example.com/essays/on-slow-reading';

/** Adds the fixture `service`: a stand-in read-later service. */
export const withReadLater = (test) =>
  test.extend({
    async service({ servers: _servers }, use) {
      const service = await startReadLater();
      await use(service);
      await service.close();
    },
  });

export async function connectReadeck(page, address, token = READ_LATER_TOKEN) {
  await page.getByRole('textbox', { name: 'Server address' }).fill(address);
  await page.getByLabel('Token', { exact: true }).fill(token);
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
}
