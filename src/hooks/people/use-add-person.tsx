import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/common/name-sheet';
import { useSheets } from '@/contexts/sheet-context';
import { useToast } from '@/contexts/toast-context';
import { LIMITS } from '@/domain/limits';
import { createPerson, findPersonByName } from '@/domain/people';
import { useApplyEdits, useGetLibrary } from '@/hooks/use-library';
import { createId } from '@/lib/create-id';

/** Returns a function that asks for a name and creates the person. */
export function useAddPerson(): (initialName?: string) => void {
  const { t } = useTranslation(['people', 'common']);
  const { showSheet } = useSheets();
  const { showToast } = useToast();
  const getLibrary = useGetLibrary();
  const applyEdits = useApplyEdits();

  function savePerson(name: string): string | void {
    const existingPerson = findPersonByName(getLibrary(), name);
    if (existingPerson) return t('nameTaken', { name: existingPerson.name });
    applyEdits([createPerson(createId(), name)]);
    showToast({ message: t('add.done', { name }) });
  }

  return (initialName) =>
    showSheet(
      <NameSheet
        title={t('add.action')}
        message={t('add.message')}
        label={t('nameLabel')}
        initialName={initialName}
        maxLength={LIMITS.personName}
        submitLabel={t('common:actions.add')}
        onSubmit={savePerson}
      />,
    );
}
