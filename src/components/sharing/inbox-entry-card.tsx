import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InboxEntry } from '@/api/inbox';
import { Cover } from '@/components/cover/cover';
import { VerdictLabel } from '@/components/people/verdict-label';
import { InboxEntryActions } from '@/components/sharing/inbox-entry-actions';
import { InboxEntryHeader } from '@/components/sharing/inbox-entry-header';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { joinMetadata } from '@/lib/format';

interface InboxEntryCardProps {
  entry: InboxEntry;
  isNew: boolean;
  onDismiss: () => void;
}

export function InboxEntryCard({ entry, isNew, onDismiss }: InboxEntryCardProps) {
  const { t } = useTranslation();
  const { payload, message, verdict } = entry;
  const details = joinMetadata([payload.year, payload.creator, payload.address]);

  return (
    <Card className="gap-3 p-3.5">
      <InboxEntryHeader entry={entry} isNew={isNew} />
      <View className="flex-row gap-3">
        <Cover subject={payload} width={entry.kind === 'thanks' ? 48 : 64} />
        <View className="flex-1 gap-1.5">
          <View>
            <Text variant="cardTitle" numberOfLines={3}>
              {payload.title}
            </Text>
            {details !== '' && (
              <Text variant="metadata" numberOfLines={2}>
                {details}
              </Text>
            )}
          </View>
          {verdict && <VerdictLabel verdict={verdict} />}
          {message ? <Text variant="quote">{t('quote', { text: message })}</Text> : null}
        </View>
      </View>
      {/* The key keeps a recycled card from showing another entry's pending request. */}
      <InboxEntryActions key={entry.id} entry={entry} onDismiss={onDismiss} />
    </Card>
  );
}
