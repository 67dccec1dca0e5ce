import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorText } from '@/components/common/error-text';
import { SheetTitle } from '@/components/common/sheet-title';
import { ListRow } from '@/components/ui/list-row';
import { useCurrentSheet } from '@/contexts/sheet-context';
import { useExport } from '@/hooks/imports/use-export';
import { useIsFirstSyncPending } from '@/hooks/sync/use-sync-status';
import { useLibrary } from '@/hooks/use-library';

const FORMATS = [
  { format: 'json', icon: Archive },
  { format: 'csv', icon: FileSpreadsheet },
] as const;

export function ExportSheet() {
  const { t } = useTranslation('imports');
  const { closeSheet } = useCurrentSheet();
  const count = useLibrary((library) => library.items.size);
  const isLibraryLoading = useIsFirstSyncPending();
  const { mutate: exportLibrary, isPending, isError } = useExport();

  return (
    <>
      <SheetTitle
        title={t('export.title')}
        message={isLibraryLoading ? t('export.loading') : t('export.message', { count })}
      />
      <View className="gap-1">
        {FORMATS.map(({ format, icon }) => (
          <ListRow
            key={format}
            icon={icon}
            title={t(`export.${format}.title`)}
            subtitle={t(`export.${format}.detail`)}
            disabled={isPending || isLibraryLoading}
            onPress={() => exportLibrary(format, { onSuccess: closeSheet })}
          />
        ))}
      </View>
      {isError && <ErrorText>{t('export.failed')}</ErrorText>}
    </>
  );
}
