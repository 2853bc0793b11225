import { createPermission } from './permission';

export const locationPermission = createPermission();

/** Set `coords` to null for a phone that cannot find itself. `readings` counts the app's asks. */
export const gps = { coords: null, readings: 0 };
beforeEach(() => {
  Object.assign(gps, { coords: { latitude: 51.50735, longitude: -0.12776 }, readings: 0 });
});

export const Accuracy = { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5 };
export const requestForegroundPermissionsAsync = locationPermission.request;

export async function getCurrentPositionAsync() {
  if (locationPermission.status !== 'granted') throw new Error('Location permission is required');
  gps.readings += 1;
  if (!gps.coords) throw new Error('Current location is unavailable');
  return { coords: gps.coords, timestamp: Date.now() };
}
