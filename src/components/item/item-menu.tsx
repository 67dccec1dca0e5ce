import FolderInput from 'lucide-react-native/icons/folder-input';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/action-sheet';
import { AddToRankedListSheet } from '@/components/lists/add-to-ranked-list-sheet';
import { useSheets } from '@/contexts/sheet-context';
import type { Item } from '@/domain/records';
import { useEditGuard } from '@/hooks/item/use-edit-guard';
import { useItemActions } from '@/hooks/item/use-item-actions';
import { usePremiumGate } from '@/hooks/premium/use-premium-gate';

export function ItemMenu({ item }: { item: Item }) {
  const { t } = useTranslation(['item', 'common']);
  const { editItem, chooseFolder, choosePhoto, removePhoto, findDetails, deleteItem } =
    useItemActions(item);
  const { showSheet } = useSheets();
  const requirePremium = usePremiumGate();
  const guardEdit = useEditGuard(item);

  return (
    <ActionSheet
      title={item.title}
      actions={[
        { label: t('common:actions.edit'), icon: Pencil, onPress: guardEdit(editItem) },
        {
          label: t('addToRankedList'),
          icon: ListOrdered,
          onPress: () => requirePremium(() => showSheet(<AddToRankedListSheet item={item} />)),
        },
        { label: t('move'), icon: FolderInput, onPress: guardEdit(chooseFolder) },
        {
          label: t(item.photoId ? 'photo.change' : 'photo.choose'),
          icon: ImageIcon,
          onPress: guardEdit(choosePhoto),
        },
        item.photoId !== null && {
          label: t('photo.remove'),
          icon: ImageOff,
          onPress: guardEdit(removePhoto),
        },
        {
          label: t(item.externalId ? 'wrongMatch' : 'findDetails'),
          icon: WandSparkles,
          onPress: guardEdit(findDetails),
        },
        {
          label: t('common:actions.delete'),
          icon: Trash2,
          isDestructive: true,
          onPress: () => void deleteItem(),
        },
      ]}
    />
  );
}
