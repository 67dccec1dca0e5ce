import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getErrorCode } from '@/api/errors';
import { queryKeys } from '@/api/query-keys';
import { submitReceipt } from '@/api/subscription';
import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import { useIsOffline } from '@/hooks/sync/use-sync-status';
import type { PurchaseResult } from '@/services/billing';

/** `refused` and `unverified` mean that the store gave a receipt and the server did not accept it. */
export type PurchaseOutcome = PurchaseResult['status'] | 'refused' | 'unverified';

const OUTCOME_BY_ERROR_CODE: Record<string, PurchaseOutcome> = {
  invalid_receipt: 'refused',
  purchases_unavailable: 'unavailable',
};

export function useBillingStatus() {
  const { billing } = useServices();
  return useQuery({
    queryKey: queryKeys.billingStatus(),
    queryFn: () => billing.getStatus(),
    networkMode: 'always',
    retry: false,
  });
}

export function usePurchase() {
  const { billing } = useServices();
  const { api, setUser } = useSession();
  const queryClient = useQueryClient();

  async function runPurchase(action: 'purchase' | 'restore'): Promise<PurchaseOutcome> {
    const result = await billing[action]().catch(() => ({ status: 'failed' }) as const);
    if (result.status !== 'purchased') return result.status;
    try {
      setUser(await submitReceipt(api, result.receipt));
      return 'purchased';
    } catch (error) {
      // The new status carries the receipt, which useReceiptSync submits again.
      void queryClient.invalidateQueries({ queryKey: queryKeys.billingStatus() });
      return OUTCOME_BY_ERROR_CODE[getErrorCode(error)] ?? 'unverified';
    }
  }

  return useMutation({ mutationFn: runPurchase, networkMode: 'always' });
}

/** Submits the store's current receipt, which covers renewals and purchases that the server missed. */
export function useReceiptSync(): void {
  const { api, setUser } = useSession();
  const isOffline = useIsOffline();
  const { data: status } = useBillingStatus();
  const receipt = status?.isAvailable ? status.receipt : null;

  useEffect(() => {
    // On failure the last known status applies.
    if (receipt && !isOffline) submitReceipt(api, receipt).then(setUser, () => undefined);
  }, [api, isOffline, receipt, setUser]);
}
