import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { ACCENTS } from '@/lib/preferences';
import { settle } from '../settle';
import { withAccent } from './disguises';
import { findLayoutFaults } from './layout';
import { VIEWS } from './views';

const turns = { light: 0, dark: 0 };

/** What axe finds serious. Each call in a theme takes that theme's next accent. */
export async function accessFaults(page: Page, scheme: 'light' | 'dark') {
  const accent = ACCENTS[turns[scheme]++ % ACCENTS.length];
  const restore = await withAccent(page, scheme, accent);
  // The app has no frames, which spares axe a second page.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  await restore();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) =>
        `${id} (${accent}): ${failureSummary} ${html}`.replace(/\s+/g, ' '),
      ),
    );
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
