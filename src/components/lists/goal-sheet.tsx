import { zodResolver } from '@hookform/resolvers/zod';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateSheet } from '@/components/common/date-sheet';
import { SheetTitle } from '@/components/common/sheet-title';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useSheets } from '@/contexts/sheet-context';
import { CATEGORIES } from '@/domain/categories';
import { createRecord, updateRecord } from '@/domain/edits';
import { getGoalEnd } from '@/domain/goals';
import type { Goal } from '@/domain/records';
import { useSheetDiscardGuard } from '@/hooks/use-discard-guard';
import { useApplyEdits } from '@/hooks/use-library';
import { CATEGORY_ICONS } from '@/lib/category-icons';
import { createId } from '@/lib/create-id';
import { formatDate } from '@/lib/format';
import { createGoalSchema, type GoalValues } from '@/schemas/goal';

interface GoalSheetProps {
  /** The goal to edit. Without it the sheet creates one. */
  goal?: Goal;
  /** Unsaved input to start from. */
  draft?: GoalValues;
}

function getInitialValues(goal: Goal | undefined): GoalValues {
  return goal
    ? { category: goal.category, target: String(goal.target), deadline: getGoalEnd(goal) }
    : { category: null, target: '5', deadline: addMonths(new Date(), 3) };
}

export function GoalSheet({ goal, draft }: GoalSheetProps) {
  const { t } = useTranslation(['premium', 'common']);
  const { showSheet } = useSheets();
  const applyEdits = useApplyEdits();
  const { control, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(createGoalSchema()),
    defaultValues: draft ?? getInitialValues(goal),
  });
  const closeSheet = useSheetDiscardGuard(formState.isDirty || draft !== undefined, () =>
    showSheet(<GoalSheet goal={goal} draft={getValues()} />),
  );
  const { value: category, onChange: setCategory } = useController({
    control,
    name: 'category',
  }).field;
  const { value: deadline, onChange: setDeadline } = useController({
    control,
    name: 'deadline',
  }).field;

  const submitForm = handleSubmit((values) => {
    const fields = {
      category: values.category,
      target: Number(values.target),
      deadline: lightFormat(values.deadline, 'yyyy-MM-dd'),
    };
    applyEdits([
      goal
        ? updateRecord('goal', goal.id, fields)
        : createRecord('goal', createId(), { ...fields, createdAt: new Date().toISOString() }),
    ]);
    closeSheet();
  });

  return (
    <>
      <SheetTitle
        title={t(goal ? 'goals.edit' : 'goals.new')}
        message={goal ? undefined : t('goals.countingHint')}
      />
      <FormField
        control={control}
        name="target"
        label={t('goals.target')}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
      />
      <View className="gap-1">
        <Text variant="label">{t('goals.category')}</Text>
        <View role="radiogroup" className="flex-row flex-wrap gap-x-1.5">
          <Chip
            role="radio"
            label={t('goals.anyCategory')}
            isSelected={category === null}
            onPress={() => setCategory(null)}
          />
          {CATEGORIES.map((option) => (
            <Chip
              key={option}
              role="radio"
              icon={CATEGORY_ICONS[option]}
              label={t(`common:categories.${option}`)}
              isSelected={option === category}
              onPress={() => setCategory(option)}
            />
          ))}
        </View>
      </View>
      <ListRow
        icon={CalendarIcon}
        title={t('goals.deadline')}
        value={formatDate(deadline, { dateStyle: 'medium' })}
        onPress={() =>
          showSheet(
            <DateSheet
              title={t('goals.deadline')}
              value={deadline}
              minDate={new Date()}
              onChange={setDeadline}
            />,
          )
        }
      />
      <Button
        size="large"
        label={t(goal ? 'common:actions.save' : 'goals.create')}
        onPress={() => void submitForm()}
      />
    </>
  );
}
