import Papa from 'papaparse';

import { formatCsvExport, formatJsonExport } from '@/domain/export';
import type { Library } from '@/domain/library';
import { setUpLibrary } from '@test/support/test-library';

function parseCsvExport(library: Library) {
  return Papa.parse<Record<string, string>>(formatCsvExport(library), { header: true }).data;
}

describe('formatJsonExport', () => {
  it('writes the version and every record', async () => {
    const { device, saveRecommended } = await setUpLibrary();
    const item = saveRecommended({ title: 'Heat' }, 'Sam', 'Priya');

    const backup = JSON.parse(formatJsonExport(device.library, new Date()));

    expect(backup).toMatchObject({
      format: 'sayso',
      version: 1,
      items: [item],
      people: [{ name: 'Sam' }, { name: 'Priya' }],
      recommenderNotes: [{ itemId: item.id }],
      seasons: [],
      goals: [],
      rankedLists: [],
    });
  });
});

describe('formatCsvExport', () => {
  it('names every recommender', async () => {
    const { device, saveRecommended } = await setUpLibrary();
    saveRecommended({ title: 'Paris, "Texas"' }, 'Sam', 'Priya');

    expect(parseCsvExport(device.library)).toMatchObject([
      { Title: 'Paris, "Texas"', 'Recommended by': 'Sam', 'Also recommended by': 'Priya' },
    ]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+1', '＝1'])(
    'keeps the note %j from running as a formula',
    async (note) => {
      const { device, saveRecommended } = await setUpLibrary();
      saveRecommended({ note });

      expect(parseCsvExport(device.library)[0]?.Note).toBe(`'${note}`);
    },
  );

  it('writes a negative year as a number', async () => {
    const { device, saveRecommended } = await setUpLibrary();
    saveRecommended({ year: -700 });

    expect(parseCsvExport(device.library)[0]?.Year).toBe('-700');
  });
});
