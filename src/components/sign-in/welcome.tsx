import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CoverFan } from '@/components/cover/cover-fan';
import { Text } from '@/components/ui/text';

const MAX_COVER_WIDTH = 124;

export function Welcome() {
  const { t } = useTranslation('signIn');
  const { height } = useWindowDimensions();
  // Sized so that the form fits below it on a small phone.
  const coverWidth = Math.min(MAX_COVER_WIDTH, Math.round(height / 5 - 40));

  return (
    <View className="items-center gap-3">
      <CoverFan
        coverWidth={coverWidth}
        covers={[
          { category: 'book', title: t('covers.book'), paletteIndex: 4 },
          { category: 'movie', title: t('covers.movie'), paletteIndex: 1 },
          { category: 'podcast', title: t('covers.podcast'), paletteIndex: 5 },
        ]}
      />
      <View className="items-center gap-1">
        <Text role="heading" variant="wordmark" maxFontSizeMultiplier={1.4}>
          {t('appName')}
          <Text variant="wordmark" maxFontSizeMultiplier={1.4} className="text-primary">
            .
          </Text>
        </Text>
        <Text className="max-w-[290px] text-center text-muted-foreground">{t('tagline')}</Text>
      </View>
    </View>
  );
}
