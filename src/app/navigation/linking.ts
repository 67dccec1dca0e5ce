import type { LinkingOptions } from '@react-navigation/native';

import type { StackParams } from '@/app/navigation/routes';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['sayso://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: { People: 'invite/:code' } } },
  },
};
