import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SheetTitle } from '@/components/common/sheet-title';
import { Text } from '@/components/ui/text';
import type importMessages from '@/locales/en/imports.json';

interface SourceHelpSheetProps {
  sources: readonly (keyof typeof importMessages.guide.steps)[];
}

export function SourceHelpSheet({ sources }: SourceHelpSheetProps) {
  const { t } = useTranslation('imports');
  return (
    <>
      <SheetTitle title={t('guide.sheetTitle')} />
      {sources.map((source) => (
        <View key={source} className="gap-0.5">
          <Text variant="bodyStrong">{t(`sources.${source}`)}</Text>
          <Text variant="small" className="text-muted-foreground">
            {t(`guide.steps.${source}`)}
          </Text>
        </View>
      ))}
    </>
  );
}
