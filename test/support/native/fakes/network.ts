import { systemEvent } from '../appProcess';

export const NetworkStateType = { NONE: 'NONE' };

const changes = systemEvent();
const state = () => ({
  type: radio.on ? 'WIFI' : 'NONE',
  isConnected: radio.on,
  isInternetReachable: radio.on,
});

export const radio = {
  on: true,
  turn(on) {
    radio.on = on;
    changes.emit(state());
  },
};
beforeEach(() => void (radio.on = true));

export const getNetworkStateAsync = async () => state();
export const addNetworkStateListener = changes.addListener;
