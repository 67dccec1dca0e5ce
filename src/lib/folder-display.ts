import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import FolderIcon from 'lucide-react-native/icons/folder';

import type { Folder } from '@/domain/records';
import { CATEGORY_ICONS } from '@/lib/category-icons';

/** A default folder is named by its category's translation. */
export function getFolderName({ category, name }: Folder): string {
  return category ? t(`categories.${category}`) : name;
}

export function getFolderIcon({ category }: Folder): LucideIcon {
  return category ? CATEGORY_ICONS[category] : FolderIcon;
}
