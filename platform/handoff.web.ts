// expo-web-browser would open a popup that keeps a reference to this page.
export const handToBrowser = async (url: string) =>
  window.open(url, '_blank', 'noopener,noreferrer');
