import { NavigationContainer } from '@react-navigation/native';

import { IncomingShareListener } from '@/app/capture/incoming-share-listener';
import { ImportUploadListener } from '@/app/imports/import-upload-listener';
import { linking } from '@/app/navigation/linking';
import { StackNavigator } from '@/app/navigation/stack-navigator';
import { useNavigationTheme } from '@/app/navigation/use-navigation-theme';
import { ReceiptSync } from '@/app/premium/receipt-sync';
import { SheetProvider } from '@/components/common/sheet-provider';
import { ToastProvider } from '@/components/common/toast-provider';
import { PaywallProvider } from '@/contexts/paywall-context';

export function SignedInApp() {
  return (
    <NavigationContainer theme={useNavigationTheme()} linking={linking}>
      <PaywallProvider>
        <ToastProvider>
          <SheetProvider>
            <StackNavigator />
            <IncomingShareListener />
            <ImportUploadListener />
            <ReceiptSync />
          </SheetProvider>
        </ToastProvider>
      </PaywallProvider>
    </NavigationContainer>
  );
}
