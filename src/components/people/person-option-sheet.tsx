import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '@/components/common/search-field';
import { SheetTitle } from '@/components/common/sheet-title';
import { Avatar } from '@/components/ui/avatar';
import { CheckCircle } from '@/components/ui/check-circle';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useCurrentSheet } from '@/contexts/sheet-context';
import { filterPicksByName } from '@/domain/person-picks';
import type { Person } from '@/domain/records';
import { usePersonPicks } from '@/hooks/people/use-person-picks';

/** Further people are reached through the filter. */
const MAX_VISIBLE_COUNT = 8;

interface PersonOptionSheetProps {
  title: string;
  message: string;
  selectedPersonId?: string;
  excludedPersonId?: string;
  onSelect: (person: Person) => void;
}

/** A single choice among the existing people. Selecting one closes the sheet. */
export function PersonOptionSheet({
  title,
  message,
  selectedPersonId,
  excludedPersonId,
  onSelect,
}: PersonOptionSheetProps) {
  const { t } = useTranslation('people');
  const { closeSheet } = useCurrentSheet();
  const { picksByPerson } = usePersonPicks();
  const [filterText, setFilterText] = useState('');
  const candidates = [...picksByPerson.values()].filter(
    ({ person }) => person.id !== excludedPersonId,
  );
  const matches = filterPicksByName(candidates, filterText);

  return (
    <>
      <SheetTitle title={title} message={message} />
      {candidates.length > MAX_VISIBLE_COUNT && (
        <SearchField
          label={t('filter.label')}
          placeholder={t('filter.label')}
          value={filterText}
          onChangeText={setFilterText}
        />
      )}
      <View role="radiogroup">
        {matches.slice(0, MAX_VISIBLE_COUNT).map(({ person, items }) => (
          <ListRow
            key={person.id}
            role="radio"
            aria-checked={person.id === selectedPersonId}
            title={person.name}
            subtitle={t('pickCount', { count: items.length })}
            leading={<Avatar name={person.name} size={36} />}
            trailing={<CheckCircle color="primary" isChecked={person.id === selectedPersonId} />}
            onPress={() => {
              closeSheet();
              onSelect(person);
            }}
          />
        ))}
      </View>
      {matches.length === 0 && <Text variant="metadata">{t('filter.noMatchTitle')}</Text>}
      {matches.length > MAX_VISIBLE_COUNT && (
        <Text variant="metadata">
          {t('filter.moreCount', { count: matches.length - MAX_VISIBLE_COUNT })}
        </Text>
      )}
    </>
  );
}
