import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/toast-context';
import type { Item } from '@/domain/records';
import { openInMaps, openWebPage } from '@/lib/links';

/** Opens an item's links, and reports one that no app can open. */
export function useItemLinks() {
  const { t } = useTranslation('item');
  const { showToast } = useToast();
  const reportFailure = () => showToast({ message: t('linkFailed') });
  return {
    openLink: (url: string) => void openWebPage(url).catch(reportFailure),
    openMap: (item: Item) => void openInMaps(item).catch(reportFailure),
  };
}
