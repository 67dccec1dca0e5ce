import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/common/name-sheet';
import { useSheets } from '@/contexts/sheet-context';
import { createFolder, isFolderNameTaken } from '@/domain/folders';
import { LIMITS } from '@/domain/limits';
import { usePremiumGate } from '@/hooks/premium/use-premium-gate';
import { useApplyEdits, useGetLibrary } from '@/hooks/use-library';
import { createId } from '@/lib/create-id';

/** Returns a function that asks for a name and creates the folder, after the paywall if needed. */
export function useCreateFolder(): (onCreated?: (folderId: string, name: string) => void) => void {
  const { t } = useTranslation('library');
  const { showSheet } = useSheets();
  const requirePremium = usePremiumGate();
  const getLibrary = useGetLibrary();
  const applyEdits = useApplyEdits();

  return (onCreated) => {
    function submitName(name: string): string | void {
      if (isFolderNameTaken(getLibrary(), name)) return t('newFolder.nameTaken');
      const folderId = createId();
      applyEdits([createFolder(getLibrary(), folderId, name)]);
      onCreated?.(folderId, name);
    }

    requirePremium(() =>
      showSheet(
        <NameSheet
          title={t('newFolder.title')}
          label={t('newFolder.label')}
          placeholder={t('newFolder.placeholder')}
          maxLength={LIMITS.folderName}
          submitLabel={t('newFolder.submit')}
          onSubmit={submitName}
        />,
      ),
    );
  };
}
