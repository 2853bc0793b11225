// expo-web-browser would open a popup that keeps a reference to this page.
export { openLink as handToBrowser } from './links';
