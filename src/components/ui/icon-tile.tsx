import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { ColorName } from '@/lib/theme';

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, color = 'primary', size = 36 }: IconTileProps) {
  return (
    <View
      className="items-center justify-center bg-primary-soft"
      style={{ width: size, height: size, borderRadius: size / 3 }}
    >
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}
