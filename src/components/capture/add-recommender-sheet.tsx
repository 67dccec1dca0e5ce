import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { RecommenderFields } from '@/components/capture/recommender-fields';
import { ItemSheetHeader } from '@/components/common/item-sheet-header';
import { SheetTitle } from '@/components/common/sheet-title';
import { Button } from '@/components/ui/button';
import { useSheets } from '@/contexts/sheet-context';
import { resolvePersonSelection, selectPerson } from '@/domain/person-selection';
import { addRecommender, removeRecommender, type Recommender } from '@/domain/recommenders';
import { useRecommendationEditor } from '@/hooks/capture/use-recommendation-editor';
import { useApplyEdits, useGetLibrary, useItem } from '@/hooks/use-library';
import { useSheetForm } from '@/hooks/use-sheet-form';
import { useUndoableEdits } from '@/hooks/use-undoable-edits';
import { createId } from '@/lib/create-id';
import { createRecommendationSchema, type RecommendationValues } from '@/schemas/recommendation';

interface AddRecommenderSheetProps {
  itemId: string;
  /** The recommender to edit or remove. Without it the sheet adds one. */
  recommender?: Recommender;
  /** Unsaved input to start from. */
  draft?: Partial<RecommendationValues>;
  suggestedName?: string;
  /** Explains that the user has tried to save an item that is already in the library. */
  isDuplicate?: boolean;
}

function isEmpty({ person, reason }: RecommendationValues): boolean {
  return !person.personId && !person.typedName && !reason;
}

export function AddRecommenderSheet(props: AddRecommenderSheetProps) {
  const { itemId, recommender, draft, suggestedName, isDuplicate = false } = props;
  const { t } = useTranslation(['capture', 'common']);
  const { showSheet } = useSheets();
  const applyUndoableEdits = useUndoableEdits();
  const getLibrary = useGetLibrary();
  const applyEdits = useApplyEdits();
  const item = useItem(itemId);
  const editor = useRecommendationEditor(itemId, recommender?.noteId ?? null);

  function saveAddition({ person, reason }: RecommendationValues): void {
    if (!item) return;
    const library = getLibrary();
    const { personId, edits } = resolvePersonSelection(library, person, createId());
    const fields = { personId, reason: reason || null };
    applyEdits([...edits, ...addRecommender(library, item, fields, createId())]);
  }

  function saveRemoval({ noteId }: Recommender): void {
    applyUndoableEdits(
      [removeRecommender(item?.id ?? itemId, noteId)],
      t('recommenderSheet.removed'),
    );
  }

  function saveValues(values: RecommendationValues): void {
    if (!recommender) saveAddition(values);
    else if (isEmpty(values)) saveRemoval(recommender);
    else editor.saveValues(values);
  }

  const { form, closeForm } = useSheetForm({
    schema: createRecommendationSchema(),
    defaultValues: {
      ...(recommender
        ? editor.initialValues
        : { person: selectPerson(null), reason: '', note: '' }),
      ...draft,
    },
    onDismiss: (values) => {
      // A preselected person is only an offer, which dismissing declines.
      const isUntouchedOffer =
        isDuplicate &&
        !values.reason &&
        !values.person.typedName &&
        values.person.personId === draft?.person?.personId;
      if (!isUntouchedOffer) saveValues(values);
    },
    onReopen: (values) => showSheet(<AddRecommenderSheet {...props} draft={values} />),
  });

  const submitForm = form.handleSubmit((values) => {
    if (isEmpty(values)) {
      form.setError('reason', { message: t('recommenderSheet.empty') });
      return;
    }
    closeForm();
    saveValues(values);
  });

  return (
    <>
      {isDuplicate && item ? (
        <ItemSheetHeader subject={item} status={t('duplicate.status')} title={item.title} />
      ) : (
        <SheetTitle
          title={t(recommender ? 'recommenderSheet.editTitle' : 'recommenderSheet.addTitle')}
        />
      )}
      <RecommenderFields control={form.control} suggestedName={suggestedName} />
      <Button
        size="large"
        label={t(recommender ? 'common:actions.save' : 'recommenderSheet.add')}
        onPress={() => void submitForm()}
      />
      {recommender ? (
        <Button
          variant="quiet"
          icon={Trash2}
          label={t('recommenderSheet.remove')}
          onPress={() => {
            closeForm();
            saveRemoval(recommender);
          }}
        />
      ) : (
        <Button variant="quiet" label={t('common:actions.notNow')} onPress={closeForm} />
      )}
    </>
  );
}
