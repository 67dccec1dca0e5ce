import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  getCoverDesign,
  type CoverDesign,
  type CoverSubject,
} from '@/components/cover/cover-design';
import { Text } from '@/components/ui/text';

const MIN_CAPTION_WIDTH = 96;

interface GeneratedCoverProps {
  subject: CoverSubject;
  width: number;
  design?: CoverDesign;
}

/** The picture drawn for an item without artwork. It fills its parent, which is `width` wide. */
export function GeneratedCover({
  subject,
  width,
  design = getCoverDesign(subject),
}: GeneratedCoverProps) {
  const { palette, motif } = design;
  const hasCaption = width >= MIN_CAPTION_WIDTH && subject.title !== '';
  const motifSize = width * 0.66;
  const titleSize = width * (subject.title.length > 24 ? 0.098 : 0.122);

  return (
    <LinearGradient
      colors={[palette.top, palette.bottom]}
      locations={[0.25, 1]}
      style={StyleSheet.absoluteFill}
    >
      {subject.category === 'book' && <View className="absolute h-full w-[7%] bg-black/20" />}
      <View className="flex-1 items-center justify-center">
        <Svg width={motifSize} height={motifSize} viewBox="0 0 100 100">
          {motif.map(({ path, opacity, strokeWidth, isShade }) => {
            const color = isShade ? palette.bottom : palette.motif;
            return (
              <Path
                key={path}
                d={path}
                opacity={opacity}
                fill={strokeWidth ? 'none' : color}
                fillRule="evenodd"
                stroke={strokeWidth ? color : 'none'}
                strokeWidth={strokeWidth}
                strokeLinecap="round"
              />
            );
          })}
        </Svg>
      </View>
      {hasCaption && (
        <View
          className="min-h-[36%] justify-end gap-0.5"
          style={{ padding: width * 0.09, paddingTop: 0 }}
        >
          <Text
            allowFontScaling={false}
            numberOfLines={3}
            className="text-center font-display text-white"
            style={{ fontSize: titleSize, lineHeight: titleSize * 1.2 }}
          >
            {subject.title}
          </Text>
          {subject.creator ? (
            <Text
              allowFontScaling={false}
              numberOfLines={1}
              variant="label"
              className="text-center"
              style={{ color: palette.motif, fontSize: width * 0.06, lineHeight: width * 0.09 }}
            >
              {subject.creator}
            </Text>
          ) : null}
        </View>
      )}
    </LinearGradient>
  );
}
