import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { ZodMiniType } from 'zod/mini';

import { useCurrentSheet } from '@/contexts/sheet-context';

interface SheetFormOptions<Values> {
  schema: ZodMiniType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** Receives the valid values of a sheet that was dismissed by a swipe, a tap outside or Back. */
  onDismiss: (values: Values) => void;
  /** Receives the invalid values of a dismissed sheet, and must show them again for correction. */
  onReopen: (values: Values) => void;
}

/** A form in a bottom sheet whose input is not lost when the sheet is dismissed. */
export function useSheetForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onDismiss,
  onReopen,
}: SheetFormOptions<Values>) {
  const { closeSheet, isClosing } = useCurrentSheet();
  const form = useForm<Values>({ defaultValues, mode: 'onChange', resolver: zodResolver(schema) });
  const isClosedByButton = useRef(false);

  const handleClose = useEffectEvent(() => {
    if (isClosedByButton.current) return;
    const result = schema.safeParse(form.getValues());
    if (result.success) onDismiss(result.data);
    else onReopen(form.getValues());
  });
  const validateDefaultValues = useEffectEvent(() => {
    if (!schema.safeParse(form.getValues()).success) void form.trigger();
  });

  useEffect(() => {
    if (isClosing) handleClose();
    else validateDefaultValues();
  }, [isClosing]);

  /** Closes the sheet without calling `onDismiss` or `onReopen`. */
  function closeForm(): void {
    isClosedByButton.current = true;
    closeSheet();
  }

  return { form, closeForm };
}
