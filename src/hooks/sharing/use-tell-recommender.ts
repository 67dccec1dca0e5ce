import { useTranslation } from 'react-i18next';

import { createSend } from '@/api/sends';
import { useServices } from '@/contexts/services-context';
import { useApi } from '@/contexts/session-context';
import { useToast } from '@/contexts/toast-context';
import type { Item, Person, Verdict } from '@/domain/records';
import { toSendPayload } from '@/domain/send-payload';
import { useSendErrorMessage } from '@/hooks/sharing/use-send-error-message';
import { createId } from '@/lib/create-id';

/**
 * Returns a function that thanks `person` for `item`: in their inbox if they are linked to a
 * connection, otherwise through the share sheet. It reports the outcome in a toast.
 */
export function useTellRecommender(): (item: Item, person: Person, verdict: Verdict) => void {
  const { t } = useTranslation('sharing');
  const api = useApi();
  const { sharing } = useServices();
  const { showToast } = useToast();
  const getErrorMessage = useSendErrorMessage();

  return (item, person, verdict) => {
    const shareThanks = () =>
      void sharing.shareText(t(`thanks.text.${verdict}`, { title: item.title }));
    if (!person.connectionUserId) return shareThanks();

    createSend(api, {
      id: createId(),
      kind: 'thanks',
      verdict,
      recipientIds: [person.connectionUserId],
      payload: toSendPayload(item),
    }).then(
      ([result]) => {
        if (result?.status === 'delivered')
          showToast({ message: t('thanks.done', { name: person.name }) });
        else shareThanks();
      },
      (error: unknown) =>
        showToast({
          message: getErrorMessage(error),
          action: { label: t('send.shareAsText'), onPress: shareThanks },
        }),
    );
  };
}
