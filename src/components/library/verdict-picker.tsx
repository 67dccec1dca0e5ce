import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Verdict } from '@/domain/records';
import { VERDICTS } from '@/domain/verdicts';
import { cn } from '@/lib/cn';
import { VERDICT_ICONS } from '@/lib/verdict-icons';

interface VerdictPickerProps {
  value: Verdict | null;
  /** Pressing the selected verdict clears it. */
  onChange: (verdict: Verdict | null) => void;
}

export function VerdictPicker({ value, onChange }: VerdictPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" className="flex-row gap-2">
      {VERDICTS.map((verdict) => {
        const isSelected = verdict === value;
        return (
          <Pressable
            key={verdict}
            role="radio"
            aria-label={t(`verdicts.${verdict}`)}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : verdict)}
            className={cn(
              'min-h-[86px] flex-1 items-center justify-center gap-2 rounded-2xl border border-border p-1 active:opacity-70',
              isSelected && 'border-primary bg-primary-soft',
            )}
          >
            <Icon
              icon={VERDICT_ICONS[verdict]}
              size={26}
              color={isSelected ? 'primary' : 'foreground'}
              isFilled={isSelected && verdict === 'loved'}
            />
            <Text variant="smallStrong" className={cn('text-center', isSelected && 'text-primary')}>
              {t(`verdicts.${verdict}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
