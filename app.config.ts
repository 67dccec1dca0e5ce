import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Sayso',
  slug: 'sayso',
  scheme: 'sayso',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
};

export default config;
