import type { ApiClient } from './client';

export interface PushSettings {
  pushToken: string | null;
  isEnabled: boolean;
}

/** The settings belong to the session, so each device has its own. */
export async function fetchPushSettings(api: ApiClient): Promise<PushSettings> {
  return (await api.get<PushSettings>('/account/push')).data;
}

export async function savePushSettings(api: ApiClient, settings: PushSettings): Promise<void> {
  await api.put('/account/push', settings);
}
