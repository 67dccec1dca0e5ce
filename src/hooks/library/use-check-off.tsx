import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { VerdictSheet } from '@/components/library/verdict-sheet';
import { useSheets } from '@/contexts/sheet-context';
import type { RecordEdit } from '@/domain/edits';
import type { Item } from '@/domain/records';
import { setItemDone, setSeasonDone } from '@/domain/seasons';
import { markVerdictAsked, shouldAskVerdict } from '@/domain/verdicts';
import { useReviewRequest } from '@/hooks/library/use-review-request';
import { useApplyEdits, useGetLibrary } from '@/hooks/use-library';
import { useUndoableEdits } from '@/hooks/use-undoable-edits';

interface CheckOff {
  checkItem: (item: Item, isDone: boolean) => void;
  checkSeason: (item: Item, seasonNumber: number, isDone: boolean) => void;
}

/** Checks items and seasons on and off. Finishing an item asks for its verdict or offers Undo. */
export function useCheckOff(): CheckOff {
  const { t } = useTranslation(['library', 'common']);
  const getLibrary = useGetLibrary();
  const applyEdits = useApplyEdits();
  const applyUndoableEdits = useUndoableEdits();
  const countCheckOff = useReviewRequest();
  const { showSheet } = useSheets();

  function commitCheck(item: Item, edits: RecordEdit[], isDone: boolean): void {
    void Haptics.selectionAsync();
    if (isDone === (item.status === 'done')) {
      applyEdits(edits);
    } else if (!isDone) {
      applyUndoableEdits(edits, t('checkOff.reopened', { title: item.title }));
    } else if (shouldAskVerdict(getLibrary(), item)) {
      applyEdits([...edits, markVerdictAsked(item.id)]);
      showSheet(<VerdictSheet itemId={item.id} />, { onClosed: countCheckOff });
    } else {
      const state = t(`common:doneState.${item.category}`);
      applyUndoableEdits(edits, t('checkOff.finished', { state, title: item.title }));
      countCheckOff();
    }
  }

  return {
    checkItem: (item, isDone) => commitCheck(item, setItemDone(getLibrary(), item, isDone), isDone),
    checkSeason: (item, seasonNumber, isDone) => {
      const edits = setSeasonDone(getLibrary(), item, seasonNumber, isDone);
      const changesStatus = edits.some((edit) => edit.entity === 'item');
      commitCheck(item, edits, changesStatus ? isDone : item.status === 'done');
    },
  };
}
