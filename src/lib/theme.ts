import tokens from '@/lib/tokens.json';

export type ColorScheme = keyof typeof tokens.colors;
export type ThemeColors = (typeof tokens.colors)[ColorScheme];
export type ColorName = keyof ThemeColors;
export type CoverPalette = (typeof tokens.covers)[number];

export const THEME_COLORS = tokens.colors;
export const CHART_COLORS = tokens.chart;
export const COVER_PALETTES = tokens.covers;
export const SHADOWS = tokens.shadows;
export const FONTS = tokens.fonts;

export const GUTTER = 16;
export const SLIDE_DURATION_MS = 280;
