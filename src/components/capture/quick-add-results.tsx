import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CatalogResult } from '@/api/catalog';
import { ResultCard } from '@/components/capture/result-card';
import { ResultStatus } from '@/components/capture/result-status';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { toNewItem } from '@/domain/capture/catalog-match';
import { useSavedEntryIds } from '@/hooks/use-saved-entry-ids';
import { useSendItem } from '@/hooks/use-send-item';
import { describeSubject } from '@/lib/describe-subject';

interface QuickAddResultsProps {
  results: CatalogResult[];
  onSave: (result: CatalogResult) => void;
}

export function QuickAddResults({ results, onSave }: QuickAddResultsProps) {
  const { t } = useTranslation('capture');
  const savedEntryIds = useSavedEntryIds();
  const sendItem = useSendItem();

  return results.map((result) => {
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
  });
}
