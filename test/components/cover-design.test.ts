import { getCoverDesign } from '@/components/cover/cover-design';

it('uses every combination of palette and motif across many titles', () => {
  const designs = Array.from({ length: 300 }, (_, index) =>
    getCoverDesign({ category: 'movie', title: `Movie ${index}` }),
  );
  const combinations = new Set(designs.map(({ palette, motif }) => palette.top + motif[0]?.path));
  expect(combinations.size).toBe(24);
});
