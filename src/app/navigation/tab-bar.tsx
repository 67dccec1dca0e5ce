import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import Layers from 'lucide-react-native/icons/layers';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { TabParams } from '@/app/navigation/routes';
import { TabButton } from '@/app/navigation/tab-button';
import { useTheme } from '@/contexts/theme-context';
import { useSlideStyle } from '@/hooks/use-slide-style';

const PILL_WIDTH = 52;

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Library: LibraryBig,
  Inbox,
  People: Users,
  Lists: Layers,
  Settings,
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const tabWidth = useWindowDimensions().width / state.routes.length;
  const slideStyle = useSlideStyle(state.index * tabWidth + (tabWidth - PILL_WIDTH) / 2);

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      <Animated.View
        style={[styles.pill, { backgroundColor: colors['primary-soft'] }, slideStyle]}
      />
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        return (
          <TabButton
            key={route.key}
            name={name}
            icon={TAB_ICONS[name]}
            isSelected={index === state.index}
            badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
            onPress={() => {
              // Lists listen for this event to scroll to the top.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name, undefined, { merge: true });
            }}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', top: 8, left: 0, width: PILL_WIDTH, height: 30, borderRadius: 15 },
});
