import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import Play from 'lucide-react-native/icons/play';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useIsPremium } from '@/contexts/session-context';
import { isItemLocked } from '@/domain/entitlements';
import type { Item } from '@/domain/records';
import { useEditGuard } from '@/hooks/item/use-edit-guard';
import { useItemLinks } from '@/hooks/item/use-item-links';
import { useCheckOff } from '@/hooks/library/use-check-off';
import { useSendItem } from '@/hooks/sharing/use-send-item';

export function ItemActionBar({ item }: { item: Item }) {
  const { t } = useTranslation(['item', 'common']);
  const { checkItem } = useCheckOff();
  const { openLink, openMap } = useItemLinks();
  const sendItem = useSendItem();
  const guardEdit = useEditGuard(item);
  const isDone = item.status === 'done';
  const isLocked = isItemLocked(item, useIsPremium());
  const statusIcon = isDone ? CircleCheck : Check;
  const { trailerUrl } = item;

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        role="checkbox"
        aria-checked={isDone}
        className="grow-[100]"
        variant={isDone ? 'success' : 'primary'}
        icon={isLocked ? Lock : statusIcon}
        label={t(isDone ? `common:doneState.${item.category}` : `common:markDone.${item.category}`)}
        onPress={guardEdit(() => checkItem(item, !isDone))}
      />
      <View className="grow flex-row justify-end gap-2">
        {trailerUrl && (
          <Button
            variant="outline"
            className="grow"
            icon={Play}
            label={t('trailer')}
            onPress={() => openLink(trailerUrl)}
          />
        )}
        {item.category === 'place' && (
          <Button
            variant="outline"
            className="grow"
            icon={MapIcon}
            label={t('openInMaps')}
            onPress={() => openMap(item)}
          />
        )}
        <IconButton icon={Send} label={t('send')} onPress={() => sendItem(item)} />
      </View>
    </View>
  );
}
