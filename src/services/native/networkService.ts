import NetInfo from '@react-native-community/netinfo';

import type {NetworkService} from '../NetworkService';

// By default NetInfo polls a Google URL on iOS.
NetInfo.configure({reachabilityShouldRun: () => false});

export const networkService: NetworkService = {
  async isOnline(): Promise<boolean> {
    // `fetch` returns a cached state, which misses changes while iOS suspends the app.
    const {isConnected} = await NetInfo.refresh();
    return isConnected !== false;
  },
};
