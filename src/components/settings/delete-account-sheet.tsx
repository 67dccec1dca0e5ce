import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorText } from '@/components/common/error-text';
import { SheetTitle } from '@/components/common/sheet-title';
import { ExportSheet } from '@/components/imports/export-sheet';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useIsPremium } from '@/contexts/session-context';
import { useCurrentSheet, useSheets } from '@/contexts/sheet-context';
import { useDeleteAccount } from '@/hooks/settings/use-delete-account';
import { useErrorMessage } from '@/hooks/use-error-message';

export function DeleteAccountSheet() {
  const { t } = useTranslation('settings');
  const { showSheet } = useSheets();
  const { closeSheet } = useCurrentSheet();
  const getErrorMessage = useErrorMessage();
  const isPremium = useIsPremium();
  const deletion = useDeleteAccount();

  return (
    <>
      <SheetTitle title={t('deleteAccount.confirmTitle')} message={t('deleteAccount.message')} />
      {isPremium && <Text variant="bodyStrong">{t('deleteAccount.subscriptionNote')}</Text>}
      {deletion.isError && <ErrorText>{getErrorMessage(deletion.error)}</ErrorText>}
      <View className="gap-2 pt-2">
        <Button
          variant="outline"
          icon={Upload}
          label={t('deleteAccount.exportFirst')}
          onPress={() => showSheet(<ExportSheet />)}
        />
        <Button
          size="large"
          variant="destructive"
          icon={Trash}
          label={t('deleteAccount.confirm')}
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
        <Button variant="quiet" label={t('deleteAccount.keep')} onPress={closeSheet} />
      </View>
    </>
  );
}
