import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/common/back-button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

interface ItemHeaderProps {
  title: string;
  /** True once the hero has scrolled away: the bar and its title fade in. */
  isOpaque: boolean;
  onOpenMenu: () => void;
}

export function ItemHeader({ title, isOpaque, onOpenMenu }: ItemHeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: 200 }),
  }));

  return (
    <View className="absolute inset-x-0 top-0 z-10" style={{ paddingTop: insets.top }}>
      {isFocused && !isOpaque && <StatusBar style="light" />}
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
        <View
          className="flex-1 justify-center border-b border-border bg-background px-[72px]"
          style={{ paddingTop: insets.top }}
        >
          <Text
            variant="section"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {title}
          </Text>
        </View>
      </Animated.View>
      <View className="flex-row justify-between px-4 py-2">
        <BackButton />
        <IconButton icon={Ellipsis} label={t('actions.more')} onPress={onOpenMenu} />
      </View>
    </View>
  );
}
