import { openURL } from 'expo-linking';

/** Opens a web address in the browser, or in the app that claims it. */
export const openLink = async (url: string) => void (await openURL(url));
