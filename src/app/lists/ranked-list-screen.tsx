import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { MissingRecord } from '@/components/common/missing-record';
import { RankedListView } from '@/components/lists/ranked-list-view';
import { useLibrary } from '@/hooks/use-library';

export function RankedListScreen({ route }: ScreenProps<'RankedList'>) {
  const { t } = useTranslation('premium');
  const list = useLibrary((library) => library.rankedLists.get(route.params.listId));
  return list ? <RankedListView list={list} /> : <MissingRecord title={t('rankedLists.missing')} />;
}
