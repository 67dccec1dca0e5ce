import { useController, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PersonPicker } from '@/components/capture/person-picker';
import { FormField } from '@/components/ui/form-field';
import type { RecommendationValues } from '@/schemas/recommendation';

interface RecommenderFieldsProps {
  control: Control<RecommendationValues>;
  suggestedName?: string;
}

export function RecommenderFields({ control, suggestedName }: RecommenderFieldsProps) {
  const { t } = useTranslation('capture');
  const { field } = useController({ control, name: 'person' });
  const { errors } = useFormState({ control });
  return (
    <>
      <PersonPicker
        value={field.value}
        onChange={field.onChange}
        error={errors.person?.typedName?.message}
        suggestedName={suggestedName}
      />
      <FormField
        control={control}
        name="reason"
        label={t('reason.label')}
        placeholder={t('reason.placeholder')}
        multiline
      />
    </>
  );
}
