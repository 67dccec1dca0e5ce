import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns a function that removes the listener. */
  onChange(listener: (isOnline: boolean) => void): () => void;
}

// `isInternetReachable` is not consulted: the server can be on a local network without internet.
const isConnected = (state: NetworkState) => state.isConnected !== false;

export const network: Network = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
