import { useNavigation, type NavigationProp } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps, TabParams } from '@/app/navigation/routes';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { RecommenderList } from '@/components/people/recommender-list';
import { ConnectionsView } from '@/components/sharing/connections-view';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAddPerson } from '@/hooks/people/use-add-person';

const SEGMENTS = ['recommenders', 'connections'] as const;

export function PeopleScreen({ route }: ScreenProps<'People'>) {
  const { t } = useTranslation('people');
  const navigation = useNavigation<NavigationProp<TabParams, 'People'>>();
  const addPerson = useAddPerson();
  const linkCode = route.params?.code;
  const segment = route.params?.segment ?? (linkCode ? 'connections' : 'recommenders');

  function showSegment(nextSegment: typeof segment): void {
    navigation.setParams({ segment: nextSegment, code: undefined });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        right={
          <IconButton
            icon={UserPlus}
            label={t('add.action')}
            onPress={() => {
              showSegment('recommenders');
              addPerson();
            }}
          />
        }
      />
      <View className="px-4 pb-3">
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
          value={segment}
          onChange={showSegment}
        />
      </View>
      {segment === 'recommenders' ? (
        <RecommenderList />
      ) : (
        <ConnectionsView linkCode={linkCode} onConnected={() => showSegment('connections')} />
      )}
    </Screen>
  );
}
