import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes to the Connections segment of People, from any screen or sheet. */
export function useShowConnections(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate(
      'Tabs',
      { screen: 'People', params: { segment: 'connections' } },
      { pop: true },
    );
}
