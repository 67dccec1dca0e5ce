import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services-context';

/**
 * Opens Quick Add with each text or link that another app shares. It must follow the navigator as
 * a sibling, so that a share that launched the app is delivered after the navigator has mounted.
 */
export function IncomingShareListener() {
  const { sharing } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      sharing.onIncomingShare((text) =>
        navigation.dispatch(StackActions.push('QuickAdd', { text })),
      ),
    [navigation, sharing],
  );
  return null;
}
