import { addNetworkStateListener } from 'expo-network';

export interface Network {
  /** Returns a function that removes the listener. */
  onChange(listener: (isOnline: boolean) => void): () => void;
}

export const network: Network = {
  onChange(listener) {
    // `isInternetReachable` is not consulted: the server can be on a network without internet.
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};
