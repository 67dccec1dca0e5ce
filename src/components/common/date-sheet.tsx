import type { ComponentProps } from 'react';

import { DateCalendar } from '@/components/common/date-calendar';
import { SheetTitle } from '@/components/common/sheet-title';
import { useCurrentSheet } from '@/contexts/sheet-context';

/** Choosing a day closes the sheet. */
export function DateSheet({
  title,
  onChange,
  ...props
}: ComponentProps<typeof DateCalendar> & { title: string }) {
  const { closeSheet } = useCurrentSheet();
  return (
    <>
      <SheetTitle title={title} />
      <DateCalendar
        {...props}
        onChange={(date) => {
          closeSheet();
          onChange(date);
        }}
      />
    </>
  );
}
