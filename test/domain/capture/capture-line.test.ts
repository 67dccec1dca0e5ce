import { parseCaptureLine, suggestNames } from '@/domain/capture/capture-line';

const people = [
  'Sam',
  'Sam Rivera',
  'Mary-Jane',
  'Dr. Rao',
  'José',
  'Mum',
  '美咲',
  'Priya Nair',
].map((name) => ({
  id: name,
  name,
  connectionUserId: null,
  createdAt: '',
  updatedAt: '',
}));

function getSuggestions(line: string) {
  const attribution = parseCaptureLine(line, people);
  return attribution ? suggestNames(attribution, people) : [];
}

describe('parseCaptureLine', () => {
  test.each([
    ['dune from Sam', 'dune', 'Sam', null],
    ['dune from Sam - see it big', 'dune', 'Sam', 'see it big'],
    ['dune from sam — see it big', 'dune', 'Sam', 'see it big'],
    ['dune from Sam: see it big', 'dune', 'Sam', 'see it big'],
    ['dune from Sam, see it big', 'dune', 'Sam', 'see it big'],
    ['dune from Sam. See it big!', 'dune', 'Sam', 'See it big!'],
    ['dune from Sam “see it big”', 'dune', 'Sam', 'see it big'],
    ['dune from Sam because of the worms', 'dune', 'Sam', 'of the worms'],
    ['dune from Sam -', 'dune', 'Sam', null],
    ['  DUNE   FROM   SAM  ', 'DUNE', 'Sam', null],
    ['dune - from Sam', 'dune', 'Sam', null],
    ['dune via Mum', 'dune', 'Mum', null],
    ['dune @sam - loud', 'dune', 'Sam', 'loud'],
    ['dune recommended by Mum', 'dune', 'Mum', null],
    ['dune rec from Mum', 'dune', 'Mum', null],
    ['dune from Sam Rivera - slow start', 'dune', 'Sam Rivera', 'slow start'],
    ['dune from Mary-Jane - twice', 'dune', 'Mary-Jane', 'twice'],
    ['dune from Dr. Rao: twice', 'dune', 'Dr. Rao', 'twice'],
    ['roma from jose', 'roma', 'José', null],
    ['千と千尋 from 美咲 - 必見', '千と千尋', '美咲', '必見'],
    ['Dune: Part Two from Sam', 'Dune: Part Two', 'Sam', null],
    [
      'Mission: Impossible - Fallout from Sam - stunts',
      'Mission: Impossible - Fallout',
      'Sam',
      'stunts',
    ],
    ['dune from Sam - heard it from Mum', 'dune', 'Sam', 'heard it from Mum'],
    ['Escape from New York from Sam', 'Escape from New York', 'Sam', null],
    ['From Russia with Love from Mum - the train', 'From Russia with Love', 'Mum', 'the train'],
    ['From from Sam', 'From', 'Sam', null],
    ['"Letters from Mum" from Sam', 'Letters from Mum', 'Sam', null],
    ['from Sam: dune', 'dune', 'Sam', null],
    ['from Sam: dune - see it big', 'dune', 'Sam', 'see it big'],
    ['Sam says dune', 'dune', 'Sam', null],
    ['mum recommended Piranesi - stick with it', 'Piranesi', 'Mum', 'stick with it'],
    ['Sam says Escape from New York', 'Escape from New York', 'Sam', null],
  ])('reads %j as %j from %s', (line, title, name, reason) => {
    expect(parseCaptureLine(line, people)).toMatchObject({ title, person: { name }, reason });
  });

  test.each([
    'dune',
    'Escape from New York',
    'From Russia with Love',
    'From Dusk Till Dawn',
    'The Man from U.N.C.L.E.',
    'A Visit from the Goon Squad',
    'Far from the Madding Crowd',
    'The Spy Who Came in from the Cold',
    'Postcards from Samoa',
    'Letters from Sam Shepard',
    '"Letters from Sam"',
    'Fromage',
    'She Said',
    'from Sam',
    'dune from Theo',
    'dune from',
  ])('takes no recommender from %j', (line) => {
    expect(parseCaptureLine(line, people)?.person ?? null).toBeNull();
  });

  test('gives the range of the marker and the name', () => {
    expect(parseCaptureLine('dune from Sam - see it big', people)?.range).toEqual({
      start: 5,
      end: 13,
    });
  });

  test('accepts a line without a title when the title is optional', () => {
    expect(parseCaptureLine('from Sam - see it big', people, true)).toMatchObject({
      title: '',
      person: { name: 'Sam' },
      reason: 'see it big',
    });
  });
});

describe('suggestNames', () => {
  test('offers an unknown name as a new person', () => {
    expect(getSuggestions('dune from theo - loud')).toEqual([
      { name: 'Theo', isNew: true, line: 'dune from Theo - loud' },
    ]);
  });

  test('splits at the last marker of a title that contains one', () => {
    expect(getSuggestions('Escape from New York from Theo')).toEqual([
      { name: 'Theo', isNew: true, line: 'Escape from New York from Theo' },
    ]);
  });

  test('completes a first name before offering it as a new person', () => {
    expect(getSuggestions('dune from priya').map(({ name }) => name)).toEqual([
      'Priya Nair',
      'Priya',
    ]);
  });

  test('turns the words after a known name into the reason', () => {
    expect(getSuggestions('dune from Mum see it big')).toEqual([
      { name: 'Mum', isNew: false, line: 'dune from Mum - see it big' },
    ]);
  });

  test('offers nothing for a phrase too long to be a name', () => {
    expect(getSuggestions('Dispatches from the end of the world')).toEqual([]);
  });

  test('offers nothing once a known person is named', () => {
    expect(getSuggestions('dune from Sam')).toEqual([]);
  });
});
