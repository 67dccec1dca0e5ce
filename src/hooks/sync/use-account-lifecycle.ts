import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { fetchAccount } from '@/api/account';
import { useSession } from '@/contexts/session-context';
import { hasPremium } from '@/domain/entitlements';
import type { Account } from '@/sync/account';

/** Connects an open account to the app's foreground state, the query cache and the user record. */
export function useAccountLifecycle(account: Account | undefined): void {
  const { api, user, setUser } = useSession();
  const isPremium = user !== null && hasPremium(user);

  useEffect(() => {
    if (!account) return;
    const { engine, live, store } = account;
    // On failure the last known user applies, and the client has already handled a 401.
    const refreshUser = () => void fetchAccount(api).then(setUser, () => undefined);
    refreshUser();

    const appStateSubscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') {
        live.connect();
        void engine.syncNow();
        refreshUser();
      } else {
        void store.flush();
      }
    });
    const removeHintListener = live.subscribe('account', refreshUser);
    const removeStatusListener = engine.state.subscribe(({ errorCode }) =>
      onlineManager.setOnline(errorCode !== 'offline'),
    );
    return () => {
      appStateSubscription.remove();
      removeHintListener();
      removeStatusListener();
    };
  }, [account, api, setUser]);

  useEffect(() => {
    if (!account || !isPremium) return;
    const heldChanges = account.store.state
      .getState()
      .rejections.filter(({ code }) => code === 'premium_required');
    if (heldChanges.length > 0) account.store.retryRejected(heldChanges.map(({ id }) => id));
  }, [account, isPremium]);
}
