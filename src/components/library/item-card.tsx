import { memo } from 'react';

import { ItemRow } from '@/components/library/item-row';
import { ItemTile } from '@/components/library/item-tile';
import type { ItemCardProps } from '@/hooks/library/use-item-card';
import { useItem } from '@/hooks/use-library';

interface Props extends Omit<ItemCardProps, 'item'> {
  itemId: string;
  /** Renders a grid tile of this width instead of a row. */
  tileWidth?: number;
}

/** Subscribes to one item, so that an edit re-renders only its card. */
export const ItemCard = memo(function ItemCard({ itemId, tileWidth, ...props }: Props) {
  const item = useItem(itemId);
  if (!item) return null;
  return tileWidth ? (
    <ItemTile item={item} width={tileWidth} {...props} />
  ) : (
    <ItemRow item={item} {...props} />
  );
});
