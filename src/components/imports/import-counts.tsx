import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportJob } from '@/api/imports';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { formatNumber } from '@/lib/format';

const COUNTS = [
  { name: 'added', className: 'text-success' },
  { name: 'skipped', className: 'text-foreground' },
  { name: 'failed', className: 'text-destructive' },
] as const;

export function ImportCounts({ job }: { job: ImportJob }) {
  const { t } = useTranslation('imports');
  return (
    <View className="flex-row flex-wrap gap-2">
      {COUNTS.map(({ name, className }) => (
        <Card
          key={name}
          accessible
          role="group"
          aria-label={`${t(`counts.${name}`)}: ${formatNumber(job[name])}`}
          className="min-w-[30%] grow items-center px-2 py-3"
        >
          <Text variant="title" className={cn(job[name] > 0 ? className : 'text-muted-foreground')}>
            {formatNumber(job[name])}
          </Text>
          <Text variant="metadata">{t(`counts.${name}`)}</Text>
        </Card>
      ))}
    </View>
  );
}
