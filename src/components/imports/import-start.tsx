import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorText } from '@/components/common/error-text';
import { ScreenScrollView } from '@/components/common/screen-scroll-view';
import { CoverFan } from '@/components/cover/cover-fan';
import { NotesForm } from '@/components/imports/notes-form';
import { RecentImports } from '@/components/imports/recent-imports';
import { SourceGuide } from '@/components/imports/source-guide';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

const COVERS = [
  { category: 'book', paletteIndex: 4 },
  { category: 'movie', paletteIndex: 1 },
  { category: 'podcast', paletteIndex: 5 },
] as const;

interface ImportStartProps {
  /** Null while the paste field is closed. */
  notes: string | null;
  hasSelectionFailed: boolean;
  onNotesChange: (notes: string | null) => void;
  onNotesSubmit: (notes: string) => void;
  onPickFile: () => void;
  onOpenJob: (jobId: string) => void;
}

export function ImportStart({
  notes,
  hasSelectionFailed,
  onNotesChange,
  onNotesSubmit,
  onPickFile,
  onOpenJob,
}: ImportStartProps) {
  const { t } = useTranslation('imports');
  const failure = hasSelectionFailed && <ErrorText>{t('start.selectionFailed')}</ErrorText>;

  if (notes !== null) {
    return (
      <ScreenScrollView>
        <NotesForm
          notes={notes}
          onChange={onNotesChange}
          onSubmit={() => onNotesSubmit(notes)}
          onPickFile={onPickFile}
        />
        {failure}
      </ScreenScrollView>
    );
  }

  return (
    <ScreenScrollView>
      <View className="items-center gap-1.5 pb-1 pt-3">
        <CoverFan covers={COVERS} coverWidth={64} />
        <Text role="heading" variant="section" className="pt-2 text-center">
          {t('start.title')}
        </Text>
        <Text className="max-w-[320px] text-center text-muted-foreground">
          {t('start.message')}
        </Text>
      </View>
      <View className="gap-2">
        <Button size="large" icon={FileUp} label={t('start.pickFile')} onPress={onPickFile} />
        <Button
          size="large"
          variant="outline"
          icon={ClipboardPaste}
          label={t('start.paste')}
          onPress={() => onNotesChange('')}
        />
      </View>
      {failure}
      <RecentImports onOpenJob={onOpenJob} />
      <SourceGuide />
    </ScreenScrollView>
  );
}
