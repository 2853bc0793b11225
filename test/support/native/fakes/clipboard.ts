export const clipboard = { text: '' };
beforeEach(() => void (clipboard.text = ''));

export async function setStringAsync(text) {
  clipboard.text = text;
  return true;
}
