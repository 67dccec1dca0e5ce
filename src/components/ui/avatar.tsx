import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { pickByHash } from '@/lib/pick-by-hash';
import { COVER_PALETTES } from '@/lib/theme';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 24 }: AvatarProps) {
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: pickByHash(COVER_PALETTES, name).top }}
    >
      <Text
        allowFontScaling={false}
        className="font-body-bold text-white"
        style={{ fontSize: size * 0.46, lineHeight: size * 0.62 }}
      >
        {initial.toLocaleUpperCase()}
      </Text>
    </View>
  );
}
