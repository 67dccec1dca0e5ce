import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/mini';

import { SheetTitle } from '@/components/common/sheet-title';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { useCurrentSheet } from '@/contexts/sheet-context';
import { createRequiredText } from '@/schemas/text';

interface NameSheetProps {
  title: string;
  message?: string;
  label: string;
  placeholder?: string;
  initialName?: string;
  maxLength: number;
  submitLabel?: string;
  /** Receives the trimmed name. A returned string is shown as the field's error and keeps the sheet open. */
  onSubmit: (name: string) => Promise<string | void> | string | void;
}

/** Asks for one short, required name: a person's, a folder's, a list's. */
export function NameSheet({
  title,
  message,
  label,
  placeholder,
  initialName = '',
  maxLength,
  submitLabel,
  onSubmit,
}: NameSheetProps) {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(
      z.object({ name: createRequiredText(maxLength, t('validation.nameRequired')) }),
    ),
  });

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
        onSubmitEditing={() => void submitName()}
      />
      <Button
        size="large"
        label={submitLabel ?? t('actions.save')}
        isLoading={formState.isSubmitting}
        onPress={() => void submitName()}
      />
    </>
  );
}
