import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/lib/theme';

interface CoverFrameProps {
  width: number;
  isRaised?: boolean;
  children: ReactNode;
}

/** The rounded 2:3 box of a cover. It is decorative: the title is always given beside it. */
export function CoverFrame({ width, isRaised = false, children }: CoverFrameProps) {
  const borderRadius = Math.min(12, width * 0.15);
  return (
    <View
      aria-hidden
      style={{
        width,
        height: width * 1.5,
        borderRadius,
        boxShadow: isRaised ? SHADOWS.raised : undefined,
      }}
    >
      <View className="flex-1 overflow-hidden" style={{ borderRadius }}>
        {children}
      </View>
      {isRaised && (
        <View className="absolute inset-0 border border-white/15" style={{ borderRadius }} />
      )}
    </View>
  );
}
