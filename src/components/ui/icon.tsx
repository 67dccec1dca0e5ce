import type { LucideIcon } from 'lucide-react-native';

import { useTheme } from '@/contexts/theme-context';
import type { ColorName } from '@/lib/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
  strokeWidth = 2,
  isFilled = false,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      size={size}
      strokeWidth={strokeWidth}
    />
  );
}
