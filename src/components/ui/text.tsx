import { cva, type VariantProps } from 'class-variance-authority';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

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
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={cn(textVariants({ variant }), className)}
      style={[styles.numerals, style]}
      {...props}
    />
  );
}

// Playfair Display defaults to old-style numerals.
const styles = StyleSheet.create({ numerals: { fontVariant: ['lining-nums'] } });
