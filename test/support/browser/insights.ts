export const chart = (page, name) => page.getByTestId(`chart-${name}`).filter({ visible: true });

/** The tab, or on a profile its segment. */
export const openInsights = (page) => page.getByRole('tab', { name: 'Insights' }).last().click();

export async function chooseAccount(page, typed) {
  await page.getByRole('button', { name: 'Choose account' }).click();
  await page.getByLabel('Name, handle or profile link').fill(typed);
  await page.keyboard.press('Enter');
}
