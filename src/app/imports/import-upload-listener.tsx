import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/toast-context';
import { useImportUpload } from '@/hooks/imports/use-import-upload';

/** Keeps an upload going after the user leaves Import, and says when it has an answer. */
export function ImportUploadListener() {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const result = useImportUpload().data;

  const announceResult = useEffectEvent((isAccepted: boolean) => {
    if (navigation.getState()?.routes.at(-1)?.name === 'Import') return;
    showToast({
      message: t(isAccepted ? 'upload.ready' : 'upload.refusedTitle'),
      action: { label: t('upload.open'), onPress: () => navigation.navigate('Import') },
    });
  });

  useEffect(() => {
    if (result) announceResult(Boolean(result.jobId));
  }, [result]);

  return null;
}
