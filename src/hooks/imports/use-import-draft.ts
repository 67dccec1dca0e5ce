import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import { getImportFileKey, isFileTooLarge } from '@/domain/import-draft';
import { usePreference } from '@/hooks/use-preference';
import { createId } from '@/lib/create-id';
import type { LocalFile } from '@/services/files';

/** Chooses or discards the file to import. `useImportUpload` sends it. */
export function useImportDraft() {
  const { t } = useTranslation('imports');
  const { files } = useServices();
  const fileKey = getImportFileKey(useAccount().store.getLibrary().ownerId);
  const [draft, setDraft] = usePreference('importDraft');

  const selection = useMutation({
    async mutationFn(getFile: () => Promise<LocalFile | null>) {
      const file = await getFile();
      if (!file) return;
      const { name: fileName, mimeType, size } = file;
      const newDraft = { id: createId(), fileName, mimeType, size };
      if (isFileTooLarge(newDraft)) {
        return setDraft({ ...newDraft, refusal: { code: 'file_too_large' } });
      }
      await files.storeFile(fileKey, file);
      setDraft(newDraft);
    },
  });

  const discard = useMutation({
    mutationFn: () => files.deleteStoredFile(fileKey),
    onMutate: () => setDraft(null),
  });

  return {
    draft,
    hasSelectionFailed: selection.isError,
    pickFile: () => selection.mutate(() => files.pickDocument()),
    submitNotes: (text: string) =>
      selection.mutate(() => files.createTextFile(t('paste.fileName'), 'text/plain', text)),
    discardDraft: () => discard.mutate(),
  };
}
