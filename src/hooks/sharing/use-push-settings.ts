import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchPushSettings, savePushSettings } from '@/api/push';
import { queryKeys } from '@/api/query-keys';
import { useServices } from '@/contexts/services-context';
import { useApi } from '@/contexts/session-context';

/** This device's notification setting. Enabling it asks for permission and stores the token. */
export function usePushSettings() {
  const api = useApi();
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: settings } = useQuery({
    queryKey: queryKeys.pushSettings(),
    queryFn: () => fetchPushSettings(api),
  });

  const mutation = useMutation({
    mutationFn: async (isEnabled: boolean) => {
      const registration = isEnabled ? await push.register() : null;
      const pushToken = registration?.status === 'granted' ? registration.token : null;
      await savePushSettings(api, { isEnabled, pushToken });
      await queryClient.invalidateQueries({ queryKey: queryKeys.pushSettings() });
      return registration?.status ?? null;
    },
  });

  return {
    /** Whether the user allows notifications in Sayso, whatever the system permission is. */
    isEnabled: settings?.isEnabled ?? false,
    /** Whether notifications reach this device, or the pending value during a change. */
    isActive: mutation.isPending
      ? mutation.variables
      : Boolean(settings?.isEnabled && settings.pushToken),
    /** The outcome of the last attempt to enable notifications. */
    registrationStatus: mutation.data ?? null,
    error: mutation.error,
    setEnabled: mutation.mutate,
  };
}
