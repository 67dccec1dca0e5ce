import { useTranslation } from 'react-i18next';

import type { ReportedRow } from '@/api/imports';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { joinMetadata } from '@/lib/format';

export function ReportedRowCard({ row }: { row: ReportedRow }) {
  const { t } = useTranslation('imports');
  return (
    <Card accessible className="mb-2 py-3">
      <Text variant="smallStrong" numberOfLines={2}>
        {joinMetadata([t('report.row', { number: row.number }), row.title])}
      </Text>
      <Text variant="metadata">{t(`reasons.${row.reason}`)}</Text>
    </Card>
  );
}
