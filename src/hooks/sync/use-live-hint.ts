import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '@/contexts/account-context';
import type { HintType } from '@/sync/live-connection';

/** Calls `onHint` when the server reports a change of `type`, and after every reconnection. */
export function useLiveHint(type: HintType, onHint: () => void): void {
  const { live } = useAccount();
  const handleHint = useEffectEvent(onHint);
  useEffect(() => live.subscribe(type, () => handleHint()), [live, type]);
}
