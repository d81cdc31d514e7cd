import { getNetworkStateAsync } from 'expo-network';

import type { NetworkState } from '../types/adapters/filmSource';

export function createDeviceNetworkState(): NetworkState {
  return {
    async isConnected() {
      const { isConnected } = await getNetworkStateAsync();
      return isConnected === true;
    },
  };
}
