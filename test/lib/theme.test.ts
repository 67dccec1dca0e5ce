import { COVER_PALETTES, THEME_COLORS } from '@/lib/theme';

const TEXT_COLORS = [
  'foreground',
  'muted-foreground',
  'primary',
  'success',
  'destructive',
] as const;
const SURFACES = ['background', 'card', 'secondary', 'primary-soft'] as const;

/** WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(...colors: [string, string]): number {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEME_COLORS))('%s theme', (_scheme, colors) => {
  it.each(TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface] as const)))(
    '%s text on %s reaches 4.5:1',
    (text, surface) => {
      expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(['primary', 'destructive'] as const)('the label of a %s button reaches 4.5:1', (fill) => {
    expect(getContrast(colors['primary-foreground'], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  it('a control outline reaches 3:1 on a card', () => {
    expect(getContrast(colors['control-outline'], colors.card)).toBeGreaterThanOrEqual(3);
  });
});

it.each(COVER_PALETTES)('a white initial on $top reaches 4.5:1', ({ top }) => {
  expect(getContrast('#FFFFFF', top)).toBeGreaterThanOrEqual(4.5);
});
