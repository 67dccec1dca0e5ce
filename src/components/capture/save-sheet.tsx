import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, View } from 'react-native';

import { RecommenderFields } from '@/components/capture/recommender-fields';
import { ItemSheetHeader } from '@/components/common/item-sheet-header';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { useSheets } from '@/contexts/sheet-context';
import { useRecommendationEditor } from '@/hooks/capture/use-recommendation-editor';
import { useItem, useLibrary } from '@/hooks/use-library';
import { useSheetForm } from '@/hooks/use-sheet-form';
import { createRecommendationSchema, type RecommendationValues } from '@/schemas/recommendation';

export type SaveSheetExit = 'done' | 'addAnother' | 'dismissed';

interface SaveSheetProps {
  itemId: string;
  /** The recommender note to edit. By default the sheet edits the item's first recommender. */
  noteId?: string | null;
  /** Unsaved input, shown in place of the item's values. */
  draft?: Partial<RecommendationValues>;
  suggestedName?: string;
  canAddAnother?: boolean;
  /** Adds an Undo button, which discards the input and closes the sheet. */
  onUndo?: () => void;
  onSaved?: (result: { exit: SaveSheetExit; personId: string | null }) => void;
}

/** Asks for the recommender, reason and note of an item that has just been saved. */
export function SaveSheet(props: SaveSheetProps) {
  const { itemId, noteId = null, draft, suggestedName, canAddAnother, onUndo, onSaved } = props;
  const { t } = useTranslation(['capture', 'common']);
  const { showSheet } = useSheets();
  const item = useItem(itemId);
  const folder = useLibrary((library) => item && library.folders.get(item.folderId));
  const { initialValues, saveValues } = useRecommendationEditor(itemId, noteId);

  function finishEditing(values: RecommendationValues, exit: SaveSheetExit): void {
    const personId = saveValues(values);
    onSaved?.({ exit, personId });
  }

  const { form, closeForm } = useSheetForm({
    schema: createRecommendationSchema(),
    defaultValues: { ...initialValues, ...draft },
    onDismiss: (values) => finishEditing(values, 'dismissed'),
    onReopen: (values) => showSheet(<SaveSheet {...props} draft={values} />),
  });

  function submitForm(exit: SaveSheetExit): void {
    void form.handleSubmit((values) => {
      closeForm();
      finishEditing(values, exit);
    })();
  }

  // The system can terminate a backgrounded app without closing the sheet.
  const saveDraft = useEffectEvent(() => void form.handleSubmit((values) => saveValues(values))());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') saveDraft();
    });
    return () => subscription.remove();
  }, []);

  return (
    <>
      {item && (
        <ItemSheetHeader
          subject={item}
          title={item.title}
          status={t('saveSheet.savedTo', {
            folder:
              folder && !folder.isDefault ? folder.name : t(`common:categories.${item.category}`),
          })}
          trailing={
            onUndo && (
              <Button
                variant="link"
                label={t('common:actions.undo')}
                onPress={() => {
                  closeForm();
                  onUndo();
                }}
              />
            )
          }
        />
      )}
      <RecommenderFields control={form.control} suggestedName={suggestedName} />
      <FormField
        control={form.control}
        name="note"
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        returnKeyType="done"
      />
      <View className="flex-row flex-wrap gap-2">
        {canAddAnother && (
          <Button
            size="large"
            variant="outline"
            label={t('saveSheet.addAnother')}
            className="grow"
            onPress={() => submitForm('addAnother')}
          />
        )}
        <Button
          size="large"
          label={t('common:actions.done')}
          className="grow-[100]"
          onPress={() => submitForm('done')}
        />
      </View>
    </>
  );
}
