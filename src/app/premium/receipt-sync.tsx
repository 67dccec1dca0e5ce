import { useReceiptSync } from '@/hooks/premium/use-billing';

/** A component of its own, so that a change of billing status does not re-render the navigators. */
export function ReceiptSync() {
  useReceiptSync();
  return null;
}
