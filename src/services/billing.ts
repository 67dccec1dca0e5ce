export type BillingStatus =
  | { isAvailable: false }
  | {
      isAvailable: true;
      /** Formatted by the store, in the user's currency. */
      price: string;
      period: 'month' | 'year';
      /** The receipt of the store account's active subscription, if it has one. */
      receipt: string | null;
    };

export type PurchaseResult =
  | { status: 'purchased'; receipt: string }
  | { status: 'cancelled' | 'nothingToRestore' | 'failed' | 'unavailable' };

/** A store yields receipts; only the server's verifier grants premium. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
}

/** The implementation for a build that has no store integration. */
export const unavailableBilling: Billing = {
  getStatus: async () => ({ isAvailable: false }),
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
};
