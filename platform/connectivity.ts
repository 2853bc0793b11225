import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createObservable, type Observable } from '@/lib/observable';
import { foreground } from './foreground';

const state = createObservable(true);

// Not `isInternetReachable`: a server at home can be reached when the internet cannot.
const follow = ({ isConnected }: NetworkState) => state.set(isConnected !== false);

/** A suspended app hears of no change, so it has to ask when it wakes. */
export const checkConnection = () => getNetworkStateAsync().then(follow, () => state.set(true));

addNetworkStateListener(follow);
foreground.subscribe(() => {
  if (foreground.get()) void checkConnection();
});
void checkConnection();

export const online: Observable<boolean> = state;
