import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { findPersonByName } from '@/domain/people';
import { filterPeople, selectPerson, type PersonSelection } from '@/domain/person-selection';
import { useRankedPeople } from '@/hooks/capture/use-ranked-people';
import { useLibrary } from '@/hooks/use-library';

const CHIP_COUNT = 5;

interface PersonPickerProps {
  /** The picker writes nothing: pass the final value to `resolvePersonSelection`. */
  value: PersonSelection;
  onChange: (value: PersonSelection) => void;
  label?: string;
  /** The validation message for `value.typedName`. */
  error?: string;
  /** A name that is not yet a person's, offered as a chip. */
  suggestedName?: string;
}

/** Chooses one person, or none. Its name field both finds an existing person and names a new one. */
export function PersonPicker({ value, onChange, label, error, suggestedName }: PersonPickerProps) {
  const { t } = useTranslation('capture');
  const people = useRankedPeople();
  const [isFieldRequested, setIsFieldRequested] = useState(false);
  const typedName = value.typedName.trim();
  const selectedPerson = useLibrary((library) =>
    typedName ? findPersonByName(library, typedName) : library.people.get(value.personId ?? ''),
  );

  const isFieldShown = isFieldRequested || value.typedName !== '' || people.length === 0;
  const topPeople = filterPeople(people, typedName).slice(0, CHIP_COUNT);
  const shownPeople =
    selectedPerson && !topPeople.includes(selectedPerson)
      ? [selectedPerson, ...topPeople.slice(0, -1)]
      : topPeople;
  const title = label ?? t('person.label');

  function togglePerson(personId: string): void {
    setIsFieldRequested(false);
    onChange(selectPerson(personId === value.personId ? null : personId));
  }

  function changeName(name: string): void {
    onChange({ personId: null, typedName: name });
  }

  return (
    <View className="gap-1">
      <Text variant="label">{title}</Text>
      <View role="group" aria-label={title} className="flex-row flex-wrap gap-x-1.5">
        {suggestedName && !typedName && (
          <Chip
            icon={UserPlus}
            label={t('person.add', { name: suggestedName })}
            onPress={() => changeName(suggestedName)}
          />
        )}
        {shownPeople.map((person) => (
          <Chip
            key={person.id}
            role="radio"
            label={person.name}
            leading={<Avatar name={person.name} />}
            isSelected={person === selectedPerson}
            onPress={() => togglePerson(person.id)}
          />
        ))}
        {!isFieldShown && people.length > CHIP_COUNT && (
          <Chip
            icon={Search}
            label={t('person.find')}
            aria-label={t('person.findLabel')}
            onPress={() => setIsFieldRequested(true)}
          />
        )}
        {!isFieldShown && (
          <Chip
            icon={Plus}
            label={t('person.new')}
            aria-label={t('person.newLabel')}
            onPress={() => setIsFieldRequested(true)}
          />
        )}
      </View>
      {isFieldShown && (
        <TextField
          isLabelHidden
          label={t('person.nameLabel')}
          placeholder={t('person.namePlaceholder')}
          value={value.typedName}
          error={error}
          autoFocus={isFieldRequested}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onFocus={() => setIsFieldRequested(true)}
          onChangeText={changeName}
        />
      )}
      {typedName !== '' && !selectedPerson && !error && (
        <Text variant="metadata" numberOfLines={2} className="px-1">
          {t('person.willAdd', { name: typedName })}
        </Text>
      )}
    </View>
  );
}
