import type { Library } from './library';
import type { Category, Folder, Item } from './records';

/** `premiumUntil` is compared with `now` so that a subscription also lapses while offline. */
export function hasPremium(
  user: { isPremium: boolean; premiumUntil: string | null },
  now = new Date(),
): boolean {
  return user.isPremium && (user.premiumUntil === null || new Date(user.premiumUntil) > now);
}

/** Items cannot be created in a locked category. */
export function isCategoryLocked(category: Category, isPremium: boolean): boolean {
  return category === 'place' && !isPremium;
}

/** A locked item can be read, deleted and exported, but not edited or checked off. */
export function isItemLocked(item: Item, isPremium: boolean): boolean {
  return isCategoryLocked(item.category, isPremium);
}

/** A locked folder cannot be edited or receive items. The items already in it stay editable. */
export function isFolderLocked(folder: Folder, isPremium: boolean): boolean {
  return !isPremium && (!folder.isDefault || folder.category === 'place');
}

/** A free account sees the paywall in place of Places, unless it has places from a subscription. */
export function getPlacesAccess(
  library: Library,
  isPremium: boolean,
): 'open' | 'readOnly' | 'paywall' {
  if (isPremium) return 'open';
  for (const item of library.items.values()) {
    if (item.category === 'place') return 'readOnly';
  }
  return 'paywall';
}
