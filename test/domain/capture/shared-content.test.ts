import fc from 'fast-check';

import { parseCaptureLine } from '@/domain/capture/capture-line';
import { parseSharedContent } from '@/domain/capture/shared-content';

const imdb = { scheme: 'imdb', value: 'tt1160419' };

describe('a link alone', () => {
  test.each([
    ['https://www.imdb.com/title/tt1160419/', { line: '', identifier: imdb }],
    ['https://m.imdb.com/title/tt1160419/?ref_=ext_shr_lnk', { identifier: imdb }],
    ['https://www.imdb.com/de/title/tt1160419/reviews', { identifier: imdb }],
    ['https://letterboxd.com/film/past-lives/', { line: 'Past Lives', category: 'movie' }],
    ['https://letterboxd.com/film/dune-2021/', { line: 'Dune', year: 2021 }],
    ['https://letterboxd.com/film/blade-runner-2049/', { line: 'Blade Runner 2049' }],
    ['https://letterboxd.com/film/1917/', { line: '1917' }],
    ['https://letterboxd.com/sam/film/escape-from-new-york/1/', { line: 'Escape from New York' }],
    ['https://boxd.it/fA7G', { line: '', category: 'movie' }],
    [
      'https://www.goodreads.com/book/show/50202953-piranesi?from_search=true',
      {
        line: 'Piranesi',
        category: 'book',
        identifier: { scheme: 'goodreads', value: '50202953' },
      },
    ],
    ['https://www.goodreads.com/en/book/show/5907.The_Hobbit', { line: 'The Hobbit' }],
    ['https://www.goodreads.com/book/show/5907', { line: '', identifier: { value: '5907' } }],
    [
      'https://open.spotify.com/album/1vz94WpXDVYIEGja8cjFNa?si=a1',
      { line: '', category: 'music' },
    ],
    ['https://open.spotify.com/intl-fr/show/2VRS1IJCTn2Nlkg33ZVfkM', { category: 'podcast' }],
    [
      'https://podcasts.apple.com/us/podcast/the-daily/id1200361736',
      {
        line: 'The Daily',
        category: 'podcast',
        identifier: { scheme: 'itunes', value: '1200361736' },
      },
    ],
    [
      'https://podcasts.apple.com/us/podcast/an-episode/id1200361736?i=10006',
      { line: '', identifier: { value: '1200361736' } },
    ],
    ['https://music.apple.com/gb/album/rumours/594061854', { line: 'Rumours', category: 'music' }],
    [
      'https://www.google.com/maps/place/Caf%C3%A9+de+Flore/@48.85,2.33,17z/data=!3m1!8m2!3d48.8541!4d2.3326',
      { line: 'Café de Flore', category: 'place', lat: 48.8541, lng: 2.3326 },
    ],
    ['https://www.google.co.uk/maps/place/Fish+&+Chips/', { line: 'Fish & Chips' }],
    ['https://www.google.com/maps/place/100%+Pizza/', { line: '100% Pizza' }],
    [
      'https://www.google.com/maps/search/?api=1&query=Tartine%2C+600+Guerrero+St',
      { line: 'Tartine', address: '600 Guerrero St' },
    ],
    ['https://maps.google.com/?q=48.85,2.35', { line: '', lat: 48.85, lng: 2.35 }],
    ['https://maps.app.goo.gl/Xy12', { line: '', category: 'place' }],
    [
      'https://maps.apple.com/?q=Tartine&address=600%20Guerrero%20St&ll=37.76,-122.42',
      { line: 'Tartine', address: '600 Guerrero St', lng: -122.42 },
    ],
    [
      'https://en.m.wikipedia.org/wiki/Dune_(novel)',
      { line: 'Dune', identifier: { scheme: 'enwiki', value: 'Dune_(novel)' } },
    ],
    ['https://www.rottentomatoes.com/tv/the_bear', { line: 'The Bear', category: 'tv' }],
    ['https://www.themoviedb.org/movie/438631-dune', { line: 'Dune', category: 'movie' }],
    [
      'https://www.tvmaze.com/shows/169/breaking-bad',
      { identifier: { scheme: 'tvmaze', value: '169' } },
    ],
    ['https://openlibrary.org/works/OL893415W/Dune', { identifier: { value: 'OL893415W' } }],
    [
      'https://www.amazon.co.uk/Piranesi-Clarke/dp/152662242X/',
      { identifier: { scheme: 'isbn10', value: '152662242X' } },
    ],
    ['https://example.com/best-films', { line: '' }],
  ])('%s', (link, expected) => {
    expect(parseSharedContent(link)).toMatchObject({ ...expected, link });
  });

  test('gains a scheme when its site is known', () => {
    expect(parseSharedContent('imdb.com/title/tt1160419')?.link).toBe(
      'https://imdb.com/title/tt1160419',
    );
  });

  test('is not attributed to a site that its host name only resembles', () => {
    expect(parseSharedContent('https://notimdb.com/title/tt1160419')?.identifier).toBeUndefined();
  });
});

describe('a link with text', () => {
  test.each([
    ['Dune (2021) - IMDb https://www.imdb.com/title/tt1160419/', { line: 'Dune', year: 2021 }],
    [
      'Check out "The Bear (TV Series 2022– )" on IMDb https://imdb.com/title/tt14452776',
      { line: 'The Bear', year: 2022 },
    ],
    ['Stand by Me on Letterboxd https://boxd.it/2aOe', { line: 'Stand by Me' }],
    [
      'Listen to Blue by Joni Mitchell on Spotify: https://open.spotify.com/album/1vz',
      { line: 'Blue', creator: 'Joni Mitchell' },
    ],
    [
      'Piranesi by Susanna Clarke\nhttps://www.goodreads.com/book/show/50202953-piranesi',
      { line: 'Piranesi', creator: 'Susanna Clarke' },
    ],
    [
      'Tartine Bakery\n600 Guerrero St\nhttps://maps.app.goo.gl/Xy12',
      { line: 'Tartine Bakery', address: '600 Guerrero St' },
    ],
    [
      'https://letterboxd.com/film/past-lives/ from Sam - bring tissues',
      { line: 'Past Lives from Sam - bring tissues' },
    ],
    [
      'past lives from Sam https://letterboxd.com/film/past-lives/',
      { line: 'past lives from Sam' },
    ],
    ['https://www.imdb.com/title/tt1160419/ from Sam', { line: 'from Sam', identifier: imdb }],
    [
      'You will love this https://letterboxd.com/film/past-lives/',
      { line: 'Past Lives', comment: 'You will love this' },
    ],
    ['Dune (https://example.com/dune).', { line: 'Dune', link: 'https://example.com/dune' }],
  ])('%j', (text, expected) => {
    expect(parseSharedContent(text)).toMatchObject(expected);
  });
});

test.each([
  'dune',
  'Face/Off',
  'Mr.Robot/season one',
  'https://',
  `https://example.com/${'a'.repeat(2000)}`,
])('text %# holds no link', (text) => {
  expect(parseSharedContent(text)).toBeNull();
});

test('no input makes a parser throw', () => {
  const prefixes = fc.constantFrom('', 'https://', 'https://google.com/maps/place/', 'a from ');
  fc.assert(
    fc.property(prefixes, fc.string({ unit: 'binary' }), (prefix, suffix) => {
      expect(() => parseSharedContent(prefix + suffix)).not.toThrow();
      expect(() => parseCaptureLine(prefix + suffix, [])).not.toThrow();
    }),
    { seed: 1, numRuns: 300 },
  );
});
