import type { Billing, BillingStatus, PurchaseResult } from '@/services/billing';

/** The development server's verifier accepts this receipt; the production server does not. */
export const SANDBOX_RECEIPT = 'sandbox';

export class FakeBilling implements Billing {
  /** The outcome of the next purchases. */
  outcome: 'purchased' | 'cancelled' | 'failed' | 'unavailable' = 'purchased';
  /** The receipt that the store account holds, which `restore` returns. */
  receipt: string | null = null;

  async getStatus(): Promise<BillingStatus> {
    if (this.outcome === 'unavailable') return { isAvailable: false };
    return { isAvailable: true, price: '$19.99', period: 'year', receipt: this.receipt };
  }

  async purchase(): Promise<PurchaseResult> {
    if (this.outcome === 'purchased') this.receipt ??= SANDBOX_RECEIPT;
    return this.restore();
  }

  async restore(): Promise<PurchaseResult> {
    if (this.outcome !== 'purchased') return { status: this.outcome };
    if (this.receipt === null) return { status: 'nothingToRestore' };
    return { status: 'purchased', receipt: this.receipt };
  }
}
