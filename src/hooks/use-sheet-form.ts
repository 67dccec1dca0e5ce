import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { ZodMiniType } from 'zod/mini';

import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';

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
  const form = useForm<Values>({ defaultValues, mode: 'onChange', resolver: zodResolver(schema) });

  const closeForm = useSheetDismissal(() => {
    const result = schema.safeParse(form.getValues());
    if (result.success) onDismiss(result.data);
    else onReopen(form.getValues());
  });

  const validateDefaultValues = useEffectEvent(() => {
    if (!schema.safeParse(form.getValues()).success) void form.trigger();
  });
  useEffect(() => validateDefaultValues(), []);

  return { form, closeForm };
}
