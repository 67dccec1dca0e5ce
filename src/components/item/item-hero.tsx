import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Cover } from '@/components/cover/cover';
import { getCoverDesign } from '@/components/cover/cover-design';
import type { Item } from '@/domain/records';

/** Below the status bar, including the part that the panel overlaps. */
export const HERO_HEIGHT = 284;

const OVERSCROLL_HEIGHT = 800;

export function ItemHero({ item }: { item: Item }) {
  const insets = useSafeAreaInsets();
  const { palette } = getCoverDesign(item);
  return (
    <View
      className="items-center"
      style={{ height: insets.top + HERO_HEIGHT, paddingTop: insets.top + 18 }}
    >
      <View
        className="absolute inset-x-0"
        style={{ top: -OVERSCROLL_HEIGHT, height: OVERSCROLL_HEIGHT, backgroundColor: palette.top }}
      />
      <LinearGradient colors={[palette.top, palette.bottom]} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={['transparent', 'rgba(0, 0, 0, 0.3)']}
        style={StyleSheet.absoluteFill}
      />
      <Cover subject={item} width={144} isRaised />
    </View>
  );
}
