import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CatalogResult } from '@/api/catalog';
import { ResultCard } from '@/components/capture/result-card';
import { ResultStatus } from '@/components/capture/result-status';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { toNewItem } from '@/domain/capture/catalog-match';
import { useSavedEntryIds } from '@/hooks/capture/use-saved-entry-ids';
import { useSendItem } from '@/hooks/sharing/use-send-item';
import { describeSubject } from '@/lib/describe-subject';

/** Keeps "Save as typed", which follows the results, within one swipe. */
const COLLAPSED_RESULT_COUNT = 6;

interface QuickAddResultsProps {
  results: CatalogResult[];
  onSave: (result: CatalogResult) => void;
}

export function QuickAddResults({ results, onSave }: QuickAddResultsProps) {
  const { t } = useTranslation('capture');
  const savedEntryIds = useSavedEntryIds();
  const sendItem = useSendItem();
  const [expandedFirstId, setExpandedFirstId] = useState<string>();
  // A new first result means a new search, which starts collapsed.
  const isExpanded = expandedFirstId === results[0]?.id;
  const shownResults = isExpanded ? results : results.slice(0, COLLAPSED_RESULT_COUNT);

  function renderResult(result: CatalogResult) {
    const isSaved = savedEntryIds.has(result.id);
    return (
      <ResultCard
        key={result.id}
        result={result}
        formatLabel={(description) =>
          t(isSaved ? 'quickAdd.open' : 'quickAdd.save', { description })
        }
        indicator={
          isSaved ? (
            <ResultStatus label={t('quickAdd.saved')} />
          ) : (
            <View className="m-1 h-9 w-9 items-center justify-center rounded-full bg-primary-soft">
              <Icon icon={Plus} color="primary" />
            </View>
          )
        }
        secondaryAction={
          !isSaved && (
            <IconButton
              variant="plain"
              icon={Send}
              label={t('quickAdd.send', {
                description: `${result.title}, ${describeSubject(result)}`,
              })}
              onPress={() => sendItem(toNewItem(result))}
            />
          )
        }
        onPress={() => onSave(result)}
      />
    );
  }

  return (
    <>
      {shownResults.map(renderResult)}
      {shownResults.length < results.length && (
        <Button
          variant="link"
          label={t('quickAdd.showMore')}
          onPress={() => setExpandedFirstId(results[0]?.id)}
        />
      )}
    </>
  );
}
