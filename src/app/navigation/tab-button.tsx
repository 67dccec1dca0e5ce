import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { TabParams } from '@/app/navigation/routes';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { formatNumber } from '@/lib/format';

const MAX_BADGE_COUNT = 99;

interface TabButtonProps {
  name: keyof TabParams;
  icon: LucideIcon;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

export function TabButton({ name, icon, isSelected, badgeCount, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  return (
    <Pressable
      role="tab"
      aria-label={badgeCount > 0 ? t('tabWithBadge', { label, count: badgeCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center gap-1 pt-2 active:opacity-60"
    >
      <View className="h-[30px] w-[52px] items-center justify-center">
        <Icon icon={icon} size={22} color={isSelected ? 'primary' : 'muted-foreground'} />
        {badgeCount > 0 && (
          <View className="absolute -top-1 left-7 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-primary px-1">
            <Text
              allowFontScaling={false}
              className="font-body-bold text-[11px] leading-[14px] text-primary-foreground"
            >
              {badgeCount > MAX_BADGE_COUNT
                ? `${formatNumber(MAX_BADGE_COUNT)}+`
                : formatNumber(badgeCount)}
            </Text>
          </View>
        )}
      </View>
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className={cn(
          'text-[12px] leading-[16px]',
          isSelected ? 'font-body-bold text-primary' : 'font-body-medium text-muted-foreground',
        )}
      >
        {label}
      </Text>
    </Pressable>
  );
}
