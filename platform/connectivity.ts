import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { createObservable, type Observable } from '@/lib/observable';
import { foreground } from './foreground';

const state = createObservable(true);

// Not `isInternetReachable`: a server at home can be reached when the internet cannot. Nor
// `isConnected`, which Android makes false on any kind of link that Expo has no name for.
const follow = ({ type }: NetworkState) => state.set(type !== NetworkStateType.NONE);

/** A suspended app hears of no change, so it has to ask when it wakes. */
export const checkConnection = () => getNetworkStateAsync().then(follow, () => state.set(true));

// Android reports no network to an app that it has put to sleep, as it may behind the sign-in page.
addNetworkStateListener((network) => {
  if (!state.get() || foreground.get()) follow(network);
});
foreground.subscribe(() => {
  if (foreground.get()) void checkConnection();
});
void checkConnection();

export const online: Observable<boolean> = state;
