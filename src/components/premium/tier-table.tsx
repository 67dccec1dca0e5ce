import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import Folder from 'lucide-react-native/icons/folder';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Send from 'lucide-react-native/icons/send';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';

const FEATURES = [
  { name: 'saves', icon: LibraryBig, isFree: true },
  { name: 'sharing', icon: Send, isFree: true },
  { name: 'places', icon: MapPin, isFree: false },
  { name: 'folders', icon: Folder, isFree: false },
  { name: 'goals', icon: Target, isFree: false },
  { name: 'rankedLists', icon: ListOrdered, isFree: false },
  { name: 'stats', icon: ChartColumn, isFree: false },
] as const;

export function TierTable() {
  const { t } = useTranslation('premium');
  return (
    <RowGroup>
      <View aria-hidden className="min-h-10 flex-row items-center justify-end">
        <Text variant="label" allowFontScaling={false} className="w-11 text-center">
          {t('paywall.free')}
        </Text>
        <Text
          variant="label"
          allowFontScaling={false}
          className="w-[72px] text-center text-primary"
        >
          {t('paywall.premium')}
        </Text>
      </View>
      {FEATURES.map(({ name, icon, isFree }) => {
        const feature = t(`paywall.features.${name}`);
        return (
          <View
            key={name}
            accessible
            aria-label={t(isFree ? 'paywall.inBothTiers' : 'paywall.inPremiumOnly', { feature })}
            className="min-h-[38px] flex-row items-center py-1"
          >
            <Icon icon={icon} color="muted-foreground" size={18} />
            <Text variant="smallStrong" className="flex-1 pl-3">
              {feature}
            </Text>
            <View className="w-11 items-center">
              <Icon icon={isFree ? Check : Minus} color="muted-foreground" size={18} />
            </View>
            <View className="w-[72px] items-center">
              <Icon icon={Check} color="primary" size={18} strokeWidth={3} />
            </View>
          </View>
        );
      })}
    </RowGroup>
  );
}
