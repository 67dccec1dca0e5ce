import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { BackButton } from '@/components/common/back-button';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { PersonDetails } from '@/components/people/person-details';
import { usePersonPicks } from '@/hooks/use-person-picks';

export function PersonScreen({ route }: ScreenProps<'Person'>) {
  const { t } = useTranslation('people');
  const { personId } = route.params;
  const { picksByPerson, trackRecords } = usePersonPicks();
  const picks = picksByPerson.get(personId);

  return (
    <Screen>
      {picks ? (
        <PersonDetails picks={picks} trackRecord={trackRecords.get(personId)} />
      ) : (
        <>
          <ScreenHeader title={t('title')} left={<BackButton />} />
          <EmptyState
            icon={UserX}
            title={t('person.missingTitle')}
            message={t('person.missingMessage')}
          />
        </>
      )}
    </Screen>
  );
}
