import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportJob, ImportSummary, ReportedRow } from '@/api/imports';
import { EmptyState } from '@/components/common/empty-state';
import { ScreenScrollView } from '@/components/common/screen-scroll-view';
import { CardList } from '@/components/imports/card-list';
import { ImportFooter } from '@/components/imports/import-footer';
import { ReportHeader } from '@/components/imports/report-header';
import { ReportedRowCard } from '@/components/imports/reported-row-card';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

interface ImportReportProps {
  job: ImportJob;
  summary: ImportSummary;
  onRestart: () => void;
}

export function ImportReport({ job, summary, onRestart }: ImportReportProps) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();

  if (job.isUndone) {
    return (
      <ScreenScrollView>
        <EmptyState icon={Undo2} title={t('undo.doneTitle')} message={t('undo.doneMessage')}>
          <Button label={t('report.importAnother')} onPress={onRestart} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  // A string is a section heading.
  const buildSection = (heading: string, rows: ReportedRow[]) =>
    rows.length > 0 ? [heading, ...rows] : [];
  const entries = [
    ...buildSection(t('report.failedRows'), summary.failedRows),
    ...buildSection(t('report.adjustedRows'), summary.adjustedRows),
  ];

  return (
    <>
      <View className="flex-1">
        <CardList
          data={entries}
          getItemType={(entry) => typeof entry}
          ListHeaderComponent={<ReportHeader job={job} summary={summary} onRestart={onRestart} />}
          renderItem={({ item: entry }) =>
            typeof entry === 'string' ? (
              <Text role="heading" variant="label" className="px-1 pb-2 pt-5">
                {entry}
              </Text>
            ) : (
              <ReportedRowCard row={entry} />
            )
          }
        />
      </View>
      <ImportFooter>
        <Button
          size="large"
          label={t('report.openLibrary')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })}
        />
      </ImportFooter>
    </>
  );
}
