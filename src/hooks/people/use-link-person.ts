import { useTranslation } from 'react-i18next';

import { linkPerson } from '@/domain/person-edits';
import type { Person } from '@/domain/records';
import { useGetLibrary } from '@/hooks/use-library';
import { useUndoableEdits } from '@/hooks/use-undoable-edits';

export function useLinkPerson(): (person: Person, connectionUserId: string) => void {
  const { t } = useTranslation('people');
  const getLibrary = useGetLibrary();
  const applyUndoableEdits = useUndoableEdits();
  return ({ id, name }, connectionUserId) =>
    applyUndoableEdits(linkPerson(getLibrary(), id, connectionUserId), t('link.done', { name }));
}
