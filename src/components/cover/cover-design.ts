import { MOTIFS, type MotifShape } from '@/components/cover/motifs';
import type { Category } from '@/domain/records';
import { pickByHash } from '@/lib/pick-by-hash';
import { COVER_PALETTES, type CoverPalette } from '@/lib/theme';

export interface CoverSubject {
  category: Category;
  title: string;
  creator?: string | null;
}

export interface CoverDesign {
  palette: CoverPalette;
  motif: MotifShape[];
}

export function getCoverDesign({ category, title }: CoverSubject): CoverDesign {
  return {
    palette: pickByHash(COVER_PALETTES, `${title}:${category}`),
    motif: pickByHash(MOTIFS[category], title),
  };
}
