import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/account-context';
import type { Preferences } from '@/store/preferences';

/** Like `useState`, for a value that is stored per account on this device. */
export function usePreference<K extends keyof Preferences>(
  key: K,
): [Preferences[K], (value: Preferences[K]) => void] {
  const { preferences } = useAccount();
  const value = useStore(preferences, (state) => state[key]);
  const setValue = useCallback(
    (nextValue: Preferences[K]) => preferences.setState({ [key]: nextValue }),
    [key, preferences],
  );
  return [value, setValue];
}
