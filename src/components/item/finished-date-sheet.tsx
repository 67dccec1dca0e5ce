import { useTranslation } from 'react-i18next';

import { DateCalendar } from '@/components/common/date-calendar';
import { SheetTitle } from '@/components/common/sheet-title';
import { Button } from '@/components/ui/button';
import { useCurrentSheet } from '@/contexts/sheet-context';
import { updateRecord } from '@/domain/edits';
import { getDoneAt } from '@/domain/finished-date';
import type { Item } from '@/domain/records';
import { useApplyEdits } from '@/hooks/use-library';

export function FinishedDateSheet({ item }: { item: Item }) {
  const { t } = useTranslation('item');
  const { closeSheet } = useCurrentSheet();
  const applyEdits = useApplyEdits();

  function saveDate(day: Date | null): void {
    const doneAt = day && getDoneAt(item, day);
    applyEdits([updateRecord('item', item.id, { status: 'done', doneAt })]);
    closeSheet();
  }

  return (
    <>
      <SheetTitle title={t('finished.title')} />
      <DateCalendar
        value={item.doneAt ? new Date(item.doneAt) : undefined}
        maxDate={new Date()}
        onChange={saveDate}
      />
      <Button variant="quiet" label={t('finished.clear')} onPress={() => saveDate(null)} />
    </>
  );
}
