import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InboxEntry } from '@/api/inbox';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsPremium } from '@/contexts/session-context';
import { isCategoryLocked } from '@/domain/entitlements';
import { getItem } from '@/domain/library';
import { useAcceptEntry } from '@/hooks/sharing/use-accept-entry';
import { useLibrary } from '@/hooks/use-library';

interface InboxEntryActionsProps {
  entry: InboxEntry;
  onDismiss: () => void;
}

export function InboxEntryActions({ entry, onDismiss }: InboxEntryActionsProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const navigation = useNavigation();
  const { acceptEntry, isAccepting } = useAcceptEntry(entry);
  const { title, category } = entry.payload;
  const isLocked = isCategoryLocked(category, useIsPremium());
  // An accepted entry whose item was deleted, or whose save was undone, can be accepted again.
  const savedItem = useLibrary((library) => entry.itemId && getItem(library, entry.itemId));

  if (savedItem) {
    return (
      <View className="-my-2 flex-row items-center gap-1.5">
        <Icon icon={CircleCheck} color="success" size={16} />
        <Text variant="metadataStrong" className="flex-1 text-success">
          {t('inbox.saved')}
        </Text>
        <Button
          variant="link"
          label={t('inbox.open')}
          aria-label={t('inbox.openLabel', { title })}
          onPress={() => navigation.navigate('ItemDetail', { itemId: savedItem.id })}
        />
      </View>
    );
  }

  const acceptLabel = t('inbox.acceptLabel', { title });
  return (
    <View className="flex-row gap-2">
      <Button
        variant="outline"
        label={t('inbox.dismiss')}
        aria-label={t('inbox.dismissLabel', { title })}
        className="flex-1"
        disabled={isAccepting}
        onPress={onDismiss}
      />
      {entry.kind === 'recommendation' && (
        <Button
          icon={isLocked ? Lock : undefined}
          label={t('inbox.accept')}
          aria-label={isLocked ? t('common:lockedLabel', { label: acceptLabel }) : acceptLabel}
          className="flex-1"
          isLoading={isAccepting}
          onPress={acceptEntry}
        />
      )}
    </View>
  );
}
