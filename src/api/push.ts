import type { ApiClient } from './client';
import type { components } from './generated/schema';

export type PushSettings = components['schemas']['PushSettings'];

/** The settings belong to the session, so each device has its own. */
export async function fetchPushSettings(api: ApiClient): Promise<PushSettings> {
  return (await api.get<PushSettings>('/account/push')).data;
}

export async function savePushSettings(api: ApiClient, settings: PushSettings): Promise<void> {
  await api.put('/account/push', settings);
}
