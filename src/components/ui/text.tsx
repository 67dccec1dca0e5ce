import { cva, type VariantProps } from 'class-variance-authority';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { cn } from '@/lib/cn';

const textVariants = cva('text-foreground', {
  variants: {
    variant: {
      wordmark: 'font-display text-[44px] leading-[56px]',
      title: 'font-display text-[28px] leading-[36px]',
      header: 'font-display text-[24px] leading-[32px]',
      section: 'font-display text-[20px] leading-[27px]',
      heading: 'font-display text-[17px] leading-[23px]',
      quote: 'font-quote text-[17px] leading-[24px]',
      cardTitle: 'font-body-semibold text-[16px] leading-[22px]',
      body: 'font-body text-[15px] leading-[22px]',
      bodyStrong: 'font-body-semibold text-[15px] leading-[22px]',
      small: 'font-body text-[14px] leading-[20px]',
      smallStrong: 'font-body-semibold text-[14px] leading-[20px]',
      metadata: 'font-body text-[13px] leading-[18px] text-muted-foreground',
      metadataStrong: 'font-body-semibold text-[13px] leading-[18px]',
      label:
        'font-body-bold text-[12px] uppercase leading-[16px] tracking-[0.5px] text-muted-foreground',
    },
  },
  defaultVariants: { variant: 'body' },
});

export type TextProps = NativeTextProps & VariantProps<typeof textVariants>;

export function Text({ variant, className, style, ...props }: TextProps) {
  // React Native's Text implements neither the alert role nor `aria-live`.
  const isLive = props.role === 'alert' || props['aria-live'] === 'polite';
  useAnnouncement(isLive && typeof props.children === 'string' ? props.children : null);

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={cn(textVariants({ variant }), className)}
      style={[styles.numerals, props.adjustsFontSizeToFit && styles.fitted, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Playfair Display defaults to old-style numerals.
  numerals: { fontVariant: ['lining-nums'] },
  // With a fixed line height, iOS can shrink fitted text to 4 points (react-native #52642).
  fitted: { lineHeight: undefined },
});
