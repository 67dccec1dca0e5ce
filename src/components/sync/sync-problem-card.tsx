import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Folder from 'lucide-react-native/icons/folder';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Cover } from '@/components/cover/cover';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { COLLECTION_BY_ENTITY, type Entity } from '@/domain/records';
import type { SyncProblem } from '@/hooks/sync/use-sync-problems';
import { useConfirm } from '@/hooks/use-confirm';
import { useLibrary } from '@/hooks/use-library';
import syncText from '@/locales/en/sync.json';

const ENTITY_ICONS: Partial<Record<Entity, LucideIcon>> = {
  person: User,
  folder: Folder,
  goal: Target,
  rankedList: ListOrdered,
};

function hasReason(code: string): code is keyof typeof syncText.reason {
  return Object.hasOwn(syncText.reason, code);
}

interface SyncProblemCardProps {
  problem: SyncProblem;
  onRetry: () => void;
  onDiscard: () => void;
}

export function SyncProblemCard({ problem, onRetry, onDiscard }: SyncProblemCardProps) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { entity, id, code, isUnsaved, photoId } = problem;
  const record = useLibrary((library) => library[COLLECTION_BY_ENTITY[entity]].get(id));
  const item = record && 'title' in record ? record : undefined;
  const kind = t(`kind.${photoId ? 'photo' : entity}`);
  const name = item?.title ?? (record && 'name' in record ? record.name : kind);

  async function confirmDiscard(): Promise<void> {
    const recordEffect = isUnsaved ? 'unsaved' : 'edit';
    const isConfirmed = await confirm({
      title: t('confirmDiscard.title'),
      message: t(`confirmDiscard.${photoId ? 'photo' : recordEffect}`, { name }),
      confirmLabel: t('confirmDiscard.confirm'),
      destructiveIcon: Trash,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <Card className="mb-2 gap-3 p-3">
      <View className="flex-row gap-3">
        {item ? (
          <Cover subject={item} width={44} />
        ) : (
          <IconTile icon={ENTITY_ICONS[entity] ?? CircleAlert} size={44} />
        )}
        <View className="flex-1 gap-0.5">
          {name !== kind && <Text variant="label">{kind}</Text>}
          <Text variant="cardTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="metadata">{t(`reason.${hasReason(code) ? code : 'invalid_change'}`)}</Text>
        </View>
      </View>
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          variant="outline"
          icon={Trash}
          label={t('discard')}
          aria-label={t('discardLabel', { name })}
          onPress={confirmDiscard}
        />
        {code === 'premium_required' ? (
          <Button
            className="flex-1"
            variant="soft"
            label={t('seePremium')}
            onPress={() => navigation.navigate('Paywall')}
          />
        ) : (
          <Button
            className="flex-1"
            variant="soft"
            icon={RefreshCw}
            label={t('retry')}
            aria-label={t('retryLabel', { name })}
            onPress={onRetry}
          />
        )}
      </View>
    </Card>
  );
}
