import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { MissingRecord } from '@/components/common/missing-record';
import { Screen } from '@/components/common/screen';
import { PersonDetails } from '@/components/people/person-details';
import { usePersonPicks } from '@/hooks/people/use-person-picks';

export function PersonScreen({ route }: ScreenProps<'Person'>) {
  const { t } = useTranslation('people');
  const { personId } = route.params;
  const { picksByPerson, trackRecords } = usePersonPicks();
  const picks = picksByPerson.get(personId);

  if (!picks) return <MissingRecord title={t('person.missing')} />;
  return (
    <Screen>
      <PersonDetails picks={picks} trackRecord={trackRecords.get(personId)} />
    </Screen>
  );
}
