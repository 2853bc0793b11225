// expo-linking would leave the app for the link, in the same tab.
export const openLink = async (url: string) =>
  void window.open(url, '_blank', 'noopener,noreferrer');
