import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { getSyncCondition, SYNC_CONDITION_ICONS } from '@/components/sync/sync-condition';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSyncStatus } from '@/hooks/sync/use-sync-status';
import { useErrorMessage } from '@/hooks/use-error-message';
import { cn } from '@/lib/cn';

/** Renders nothing while sync works. It brings its own gutters, and goes under a screen's header. */
export function SyncBanner({ className }: { className?: string }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const status = useSyncStatus();
  const condition = getSyncCondition(status);
  if (condition === 'syncing' || condition === 'synced') return null;

  const title = t(`state.${condition}`, { count: status.rejectedCount });
  const detail = {
    storageError: t('banner.storageError'),
    rejected: t('banner.rejected'),
    offline:
      status.pendingCount > 0
        ? t('banner.waiting', { count: status.pendingCount })
        : t('banner.offline'),
    refused: getErrorMessage(status.refusalCode),
  }[condition];
  const needsAction = condition === 'storageError' || condition === 'rejected';

  return (
    <Pressable
      role="button"
      aria-label={`${title}. ${detail}`}
      aria-live="polite"
      accessibilityHint={t('banner.hint')}
      hitSlop={5}
      onPress={() => navigation.navigate('SyncProblems')}
      className={cn(
        'mx-4 mb-2 min-h-[34px] flex-row items-center gap-2 rounded-xl px-3 py-2 active:opacity-70',
        needsAction ? 'bg-primary-soft' : 'bg-secondary',
        className,
      )}
    >
      <Icon
        icon={SYNC_CONDITION_ICONS[condition]}
        color={needsAction ? 'primary' : 'foreground'}
        size={16}
      />
      <Text variant="metadata" className="flex-1">
        <Text variant="metadataStrong">{title}</Text>
        {` · ${detail}`}
      </Text>
      {needsAction && <Icon icon={ChevronRight} color="muted-foreground" size={16} />}
    </Pressable>
  );
}
