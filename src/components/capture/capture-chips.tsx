import Link from 'lucide-react-native/icons/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { RemovableChip } from '@/components/capture/removable-chip';
import { Avatar } from '@/components/ui/avatar';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import type { NameSuggestion } from '@/domain/capture/capture-line';
import { getHostLabel } from '@/domain/capture/links';
import type { Person } from '@/domain/records';

interface CaptureChipsProps {
  preselectedPerson: Person | undefined;
  link: string | undefined;
  suggestions: NameSuggestion[];
  onRemovePerson: () => void;
  onRemoveLink: () => void;
  onAcceptSuggestion: (suggestion: NameSuggestion) => void;
}

/** Shows what a save will include besides the text, and the people whom the text may name. */
export function CaptureChips({
  preselectedPerson,
  link,
  suggestions,
  onRemovePerson,
  onRemoveLink,
  onAcceptSuggestion,
}: CaptureChipsProps) {
  const { t } = useTranslation('capture');
  if (!preselectedPerson && !link && suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-1.5 px-4"
    >
      {preselectedPerson && (
        <RemovableChip
          text={t('quickAdd.from', { name: preselectedPerson.name })}
          label={t('quickAdd.removePerson', { name: preselectedPerson.name })}
          leading={<Avatar name={preselectedPerson.name} />}
          onRemove={onRemovePerson}
        />
      )}
      {suggestions.map((suggestion, index) => (
        <Chip
          key={index}
          label={t(suggestion.isNew ? 'quickAdd.fromNew' : 'quickAdd.fromSuggestion', {
            name: suggestion.name,
          })}
          icon={suggestion.isNew ? UserPlus : undefined}
          leading={!suggestion.isNew && <Avatar name={suggestion.name} />}
          onPress={() => onAcceptSuggestion(suggestion)}
        />
      ))}
      {link && (
        <RemovableChip
          text={getHostLabel(link)}
          label={t('quickAdd.removeLink', { host: getHostLabel(link) })}
          leading={<Icon icon={Link} color="primary" size={15} />}
          onRemove={onRemoveLink}
        />
      )}
    </ScrollView>
  );
}
