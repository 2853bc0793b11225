import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Coordinates } from '@/lib/compose/types';

/** Asks for permission and takes one reading. */
export async function locate(): Promise<Coordinates | 'denied' | 'unavailable'> {
  try {
    const { status } = await requestForegroundPermissionsAsync();
    if (status !== 'granted') return 'denied';
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
    return { lat: coords.latitude, lon: coords.longitude };
  } catch {
    // Location services are switched off, or there is no fix.
    return 'unavailable';
  }
}
