/**
 * `opened` lists the pages that the app has shown. `answerSignIn` plays the user on the network's
 * page: it gives the address that the page redirects to, or nothing to close the browser.
 */
export const browser = { opened: [], answerSignIn: null };
beforeEach(() => void Object.assign(browser, { opened: [], answerSignIn: null }));

export async function openAuthSessionAsync(url, returnTo) {
  let address = await browser.answerSignIn?.(url);
  while (address && !address.startsWith(returnTo)) {
    address = (await fetch(address, { redirect: 'manual' })).headers.get('location');
  }
  return address ? { type: 'success', url: address } : { type: 'cancel' };
}

export async function openBrowserAsync(url) {
  browser.opened.push(url);
  return { type: 'opened' };
}
