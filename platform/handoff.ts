import { openBrowserAsync } from 'expo-web-browser';

/** Opens a link in the browser, whose share menu reaches any read-later app on the device. */
export const handToBrowser = (url: string) => openBrowserAsync(url);
