import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { SheetTitle } from '@/components/common/sheet-title';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { useCurrentSheet, useSheets } from '@/contexts/sheet-context';
import { useSheetDiscardGuard } from '@/hooks/use-discard-guard';
import { createRequiredText } from '@/schemas/text';

interface NameSheetProps {
  title: string;
  message?: string;
  label: string;
  placeholder?: string;
  initialName?: string;
  /** Unsaved input, shown in place of `initialName`. */
  draftName?: string;
  maxLength: number;
  submitLabel?: string;
  /** Receives the trimmed name. A returned string is shown as the field's error and keeps the sheet open. */
  onSubmit: (name: string) => Promise<string | void> | string | void;
}

/** Asks for one short, required name: a person's, a folder's, a list's. */
export function NameSheet(props: NameSheetProps) {
  const { title, message, label, placeholder, maxLength, submitLabel, onSubmit } = props;
  const { initialName = '', draftName = initialName } = props;
  const { t } = useTranslation();
  const { showSheet } = useSheets();
  const { isClosing } = useCurrentSheet();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { name: draftName },
    resolver: zodResolver(
      z.object({ name: createRequiredText(maxLength, t('validation.nameRequired')) }),
    ),
  });
  const { isSubmitting } = formState;
  const typedName = useWatch({ control, name: 'name' }).trim();
  const closeSheet = useSheetDiscardGuard(
    typedName !== '' && typedName !== initialName && !isSubmitting,
    () => showSheet(<NameSheet {...props} draftName={typedName} />),
  );

  const submitName = handleSubmit(async ({ name }) => {
    const errorMessage = await onSubmit(name);
    if (errorMessage) setError('name', { message: errorMessage });
    else closeSheet();
  });

  return (
    <>
      <SheetTitle title={title} message={message} />
      <FormField
        control={control}
        name="name"
        label={label}
        placeholder={placeholder}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        // The field keeps the focus while the sheet closes, so Return can be pressed again.
        onSubmitEditing={isSubmitting || isClosing ? undefined : () => void submitName()}
      />
      <Button
        size="large"
        label={submitLabel ?? t('actions.save')}
        isLoading={isSubmitting}
        onPress={() => void submitName()}
      />
    </>
  );
}
