import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemSheetHeader } from '@/components/common/item-sheet-header';
import { VerdictPicker } from '@/components/library/verdict-picker';
import { Button } from '@/components/ui/button';
import { useCurrentSheet } from '@/contexts/sheet-context';
import { getRecommendingPeople } from '@/domain/recommenders';
import type { Person } from '@/domain/records';
import { setVerdict } from '@/domain/verdicts';
import { useTellRecommender } from '@/hooks/sharing/use-tell-recommender';
import { useApplyEdits, useItem, useLibraryShallow } from '@/hooks/use-library';

/** A verdict is saved as it is chosen, so the sheet can be dismissed at any point. */
export function VerdictSheet({ itemId }: { itemId: string }) {
  const { t } = useTranslation(['library', 'common']);
  const { closeSheet } = useCurrentSheet();
  const applyEdits = useApplyEdits();
  const tellRecommender = useTellRecommender();
  const item = useItem(itemId);
  const people = useLibraryShallow((library) => (item ? getRecommendingPeople(library, item) : []));
  const [toldPeople, setToldPeople] = useState<Person[]>([]);

  // Another device can delete the item while the sheet is open.
  useEffect(() => {
    if (!item) closeSheet();
  }, [item, closeSheet]);
  if (!item) return null;

  const untoldPeople = people.filter((person) => !toldPeople.includes(person));
  const title =
    people.length === 0
      ? t('verdict.titleWithoutPerson')
      : t('verdict.title', { name: people[0]?.name, count: people.length });

  function tellPerson(person: Person): void {
    if (!item?.verdict) return;
    tellRecommender(item, person, item.verdict);
    if (untoldPeople.length === 1) closeSheet();
    else setToldPeople([...toldPeople, person]);
  }

  return (
    <>
      <ItemSheetHeader
        subject={item}
        status={t(`common:doneState.${item.category}`)}
        title={title}
      />
      <VerdictPicker
        value={item.verdict}
        onChange={(verdict) => applyEdits([setVerdict(item.id, verdict)])}
      />
      <View className="gap-2">
        {untoldPeople.map((person, index) => (
          <Button
            key={person.id}
            size="large"
            variant={index === 0 ? 'primary' : 'outline'}
            icon={MessageCircle}
            label={t('verdict.tell', { name: person.name })}
            disabled={!item.verdict}
            onPress={() => tellPerson(person)}
          />
        ))}
        <Button
          variant="quiet"
          label={t(item.verdict ? 'common:actions.done' : 'common:actions.notNow')}
          onPress={closeSheet}
        />
      </View>
    </>
  );
}
