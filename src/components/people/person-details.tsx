import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackButton } from '@/components/common/back-button';
import { ItemList } from '@/components/library/item-list';
import { FinishedPicks } from '@/components/people/finished-picks';
import { PersonSummary } from '@/components/people/person-summary';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { getFinishedItems, type PersonPicks } from '@/domain/person-picks';
import type { TrackRecord } from '@/domain/verdicts';
import { usePersonMenu } from '@/hooks/people/use-person-menu';

interface PersonDetailsProps {
  picks: PersonPicks;
  trackRecord: TrackRecord | undefined;
}

export function PersonDetails({ picks, trackRecord }: PersonDetailsProps) {
  const { t } = useTranslation(['people', 'common']);
  const navigation = useNavigation();
  const showMenu = usePersonMenu(picks);
  const { person, items, doneCount } = picks;

  return (
    <>
      <View className="flex-row justify-between px-4 py-2">
        <BackButton />
        <IconButton icon={Ellipsis} label={t('common:actions.more')} onPress={showMenu} />
      </View>
      <ItemList
        itemIds={items.filter((item) => item.status === 'todo').map((item) => item.id)}
        ListHeaderComponent={
          <View className="gap-5 pb-2">
            <View className="gap-3">
              <PersonSummary picks={picks} trackRecord={trackRecord} />
              <Button
                icon={Plus}
                label={t('person.addPick')}
                aria-label={t('person.addPickLabel', { name: person.name })}
                onPress={() => navigation.navigate('QuickAdd', { personId: person.id })}
              />
            </View>
            {doneCount > 0 && <FinishedPicks items={getFinishedItems(items)} />}
            <Text role="heading" variant="section">
              {t('person.toTry')}
            </Text>
          </View>
        }
        ListEmptyComponent={
          <Card>
            <Text className="text-muted-foreground">
              {t(doneCount > 0 ? 'person.caughtUp' : 'person.emptyMessage', { name: person.name })}
            </Text>
          </Card>
        }
      />
    </>
  );
}
