import { View } from 'react-native';

import type { CoverSubject } from '@/components/cover/cover-design';
import { CoverFrame } from '@/components/cover/cover-frame';
import { GeneratedCover } from '@/components/cover/generated-cover';
import { MOTIFS } from '@/components/cover/motifs';
import { COVER_PALETTES } from '@/lib/theme';

export interface FanCover extends Omit<CoverSubject, 'title'> {
  title?: string;
  /** An index into `covers` in tokens.json. */
  paletteIndex: number;
}

interface CoverFanProps {
  /** Left, center and right. */
  covers: readonly [FanCover, FanCover, FanCover];
  coverWidth?: number;
}

/** An illustration of three fanned covers. It is about 2.8 times `coverWidth` wide. */
export function CoverFan({ covers, coverWidth = 84 }: CoverFanProps) {
  return (
    <View
      aria-hidden
      className="items-center"
      style={{ height: coverWidth * 1.78, width: coverWidth * 2.8 }}
    >
      {covers.map(({ paletteIndex, title = '', ...cover }, index) => {
        const side = index - 1;
        const palette = COVER_PALETTES[paletteIndex];
        const [motif] = MOTIFS[cover.category];
        const transform = [
          { translateX: side * coverWidth * 0.74 },
          { translateY: Math.abs(side) * coverWidth * 0.18 },
          { rotate: `${side * 12}deg` },
        ];
        return (
          <View key={index} className="absolute" style={{ transform, zIndex: side === 0 ? 1 : 0 }}>
            <CoverFrame width={coverWidth} isRaised>
              <GeneratedCover
                subject={{ ...cover, title }}
                width={coverWidth}
                design={palette && motif && { palette, motif }}
              />
            </CoverFrame>
          </View>
        );
      })}
    </View>
  );
}
