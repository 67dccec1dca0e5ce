import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import type { Item } from '@/domain/records';

const MAPS_SEARCH_URL = Platform.select({
  ios: 'https://maps.apple.com/?q=',
  default: 'https://www.google.com/maps/search/?api=1&query=',
});

/** Returns the host of an http(s) URL without "www.", or null for any other text. */
export function getWebHost(url: string): string | null {
  return /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#:\s]+)/i.exec(url)?.[1] ?? null;
}

export async function openWebPage(url: string): Promise<void> {
  if (!getWebHost(url)) throw new Error('url must use the http or https scheme');
  await openBrowserAsync(url);
}

/** Uses the system's link handling, so that the maps app opens where one is installed. */
export async function openInMaps({ title, address, lat, lng }: Item): Promise<void> {
  const coordinates = lat !== null && lng !== null && `${lat},${lng}`;
  const query = address ? `${title}, ${address}` : coordinates || title;
  await Linking.openURL(MAPS_SEARCH_URL + encodeURIComponent(query));
}
