import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/common/name-sheet';
import { useSheets } from '@/contexts/sheet-context';
import { LIMITS } from '@/domain/limits';
import { createRankedList } from '@/domain/ranked-lists';
import { usePremiumGate } from '@/hooks/premium/use-premium-gate';
import { useApplyEdits } from '@/hooks/use-library';
import { createId } from '@/lib/create-id';

/** Returns a function that asks for a name and creates the list, after the paywall if needed. */
export function useCreateRankedList(): (
  itemIds: string[],
  onCreated?: (listId: string) => void,
) => void {
  const { t } = useTranslation('premium');
  const { showSheet } = useSheets();
  const requirePremium = usePremiumGate();
  const applyEdits = useApplyEdits();

  return (itemIds, onCreated) => {
    function submitName(name: string): void {
      const listId = createId();
      applyEdits([createRankedList(listId, name, itemIds)]);
      onCreated?.(listId);
    }

    requirePremium(() =>
      showSheet(
        <NameSheet
          title={t('rankedLists.new')}
          label={t('rankedLists.nameLabel')}
          placeholder={t('rankedLists.namePlaceholder')}
          maxLength={LIMITS.rankedListName}
          submitLabel={t('rankedLists.create')}
          onSubmit={submitName}
        />,
      ),
    );
  };
}
