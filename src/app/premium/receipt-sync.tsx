import { useReceiptSync } from '@/hooks/use-billing';

/** A component of its own, so that a change of billing status does not re-render the navigators. */
export function ReceiptSync() {
  useReceiptSync();
  return null;
}
