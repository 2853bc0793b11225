import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { ACCENTS } from '@/lib/preferences';
import { settle } from '../settle';
import { withAccent } from './disguises';
import { findLayoutFaults } from './layout';
import { VIEWS } from './views';

const serious = (violations, accent) =>
  violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) =>
        `${id} (${accent}): ${failureSummary} ${html}`.replace(/\s+/g, ' '),
      ),
    );

/** Runs in a page that has axe. An accent changes only the contrast of what wears it. */
async function findFaintAccents() {
  const worn = document.querySelectorAll('[class*="bg-accent"], [class*="text-accent"]');
  if (worn.length === 0) return [];
  const options = { runOnly: ['color-contrast'], resultTypes: ['violations'], selectors: false };
  return (await globalThis.axe.run(worn, options)).violations;
}

/** What axe finds serious: by all its rules as the page stands, then by contrast in each accent. */
export async function accessFaults(page: Page, scheme: 'light' | 'dark') {
  // The app has no frames, which spares axe a second page.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const faults = serious((await axe.analyze()).violations, 'as chosen');
  for (const accent of ACCENTS) {
    const restore = await withAccent(page, scheme, accent);
    faults.push(...serious(await page.evaluate(findFaintAccents), accent));
    await restore();
  }
  return faults;
}

export async function layoutFaults(page: Page) {
  if ((await page.evaluate(findLayoutFaults)).length === 0) return [];
  // A busy machine can be caught in the middle of a layout, so only what stays counts.
  await settle(page);
  return page.evaluate(findLayoutFaults);
}

/** Checks the page as it stands in every view. A fault fails the test, but does not stop it. */
export async function auditScreen(page: Page, screen: string, direction: keyof typeof VIEWS) {
  const faults = [];
  for (const { name, width, height, scheme = 'light', ...view } of VIEWS[direction]) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme: scheme });
    const restore = await view.disguise?.(page);
    await settle(page);
    const found = await layoutFaults(page);
    if (view.axe) found.push(...(await accessFaults(page, scheme)));
    if (view.pictured || found.length > 0)
      await page.screenshot({ path: `screens/audit/${screen}.${name}.jpg` });
    await restore?.();
    faults.push(...found.map((fault) => `${screen}.${name}: ${fault}`));
  }
  expect.soft(faults).toEqual([]);
}
