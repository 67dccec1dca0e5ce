import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/common/name-sheet';
import { LIMITS } from '@/domain/limits';
import { useDisplayName } from '@/hooks/sharing/use-display-name';
import { useErrorMessage } from '@/hooks/use-error-message';

/** Asks for, or changes, the name that connections see. */
export function DisplayNameSheet({ onSaved }: { onSaved?: () => void }) {
  const { t } = useTranslation('sharing');
  const { displayName, saveDisplayName } = useDisplayName();
  const getErrorMessage = useErrorMessage();
  return (
    <NameSheet
      title={t('displayName.title')}
      message={t('displayName.message')}
      label={t('displayName.label')}
      initialName={displayName ?? ''}
      maxLength={LIMITS.displayName}
      onSubmit={(name) => saveDisplayName(name).then(() => onSaved?.(), getErrorMessage)}
    />
  );
}
