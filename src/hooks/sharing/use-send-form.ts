import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Connection } from '@/api/connections';
import { createSend } from '@/api/sends';
import { useApi } from '@/contexts/session-context';
import { useToast } from '@/contexts/toast-context';
import { toSendPayload, type SendSubject } from '@/domain/send-payload';
import { useGetUserName, useRefreshConnections } from '@/hooks/sharing/use-connections';
import { useSendErrorMessage } from '@/hooks/sharing/use-send-error-message';
import { usePreference } from '@/hooks/use-preference';
import { createId } from '@/lib/create-id';
import { createSendSchema, type SendValues } from '@/schemas/sharing';

/** The Send sheet's form. The message is stored as a draft until it has been delivered. */
export function useSendForm(subject: SendSubject, connections: Connection[], onSent: () => void) {
  const { t } = useTranslation('sharing');
  const api = useApi();
  const { showToast } = useToast();
  const getUserName = useGetUserName();
  const getErrorMessage = useSendErrorMessage();
  const refreshConnections = useRefreshConnections();
  const [drafts, setDrafts] = usePreference('sendDrafts');
  const [sendId] = useState(createId);
  const draftKey = `${subject.category}:${subject.title}`;

  const form = useForm<SendValues>({
    resolver: zodResolver(createSendSchema()),
    mode: 'onChange',
    defaultValues: {
      recipientIds: connections.length === 1 ? connections.map(({ userId }) => userId) : [],
      message: drafts[draftKey] ?? '',
    },
  });

  function saveDraft(message: string): void {
    const otherDrafts = Object.entries(drafts).filter(([key]) => key !== draftKey);
    setDrafts(Object.fromEntries(message ? [...otherDrafts, [draftKey, message]] : otherDrafts));
  }

  const handleMessageChange = useEffectEvent(saveDraft);
  useEffect(
    () =>
      form.subscribe({
        name: 'message',
        formState: { values: true },
        callback: ({ values }) => handleMessageChange(values.message),
      }),
    [form],
  );

  function getNames(userIds: string[]): string {
    return connections
      .filter(({ userId }) => userIds.includes(userId))
      .map(getUserName)
      .join(', ');
  }

  async function sendItem({ recipientIds, message }: SendValues): Promise<void> {
    const results = await createSend(api, {
      id: sendId,
      kind: 'recommendation',
      recipientIds,
      payload: toSendPayload(subject),
      message: message || null,
    });
    const failedIds = results
      .filter(({ status }) => status !== 'delivered')
      .map(({ recipientId }) => recipientId);
    const deliveredIds = recipientIds.filter((userId) => !failedIds.includes(userId));
    const reports = [
      deliveredIds.length > 0 &&
        t('send.done', { count: deliveredIds.length, name: getNames(deliveredIds) }),
      failedIds.length > 0 &&
        t('send.notConnected', { count: failedIds.length, name: getNames(failedIds) }),
    ];
    showToast({ message: reports.filter(Boolean).join('\n') });

    if (failedIds.length > 0) void refreshConnections();
    if (deliveredIds.length > 0) {
      saveDraft('');
      onSent();
    }
  }

  const submitForm = form.handleSubmit((values) =>
    sendItem(values).catch((error: unknown) =>
      form.setError('root', { message: getErrorMessage(error) }),
    ),
  );

  return { form, submitForm, getNames };
}
