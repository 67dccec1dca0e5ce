import type { CatalogEntry } from '@dev/in-memory-server/catalog-routes';

export function createCatalogEntry(
  fields: Partial<CatalogEntry> & { title: string },
): CatalogEntry {
  return {
    id: `${fields.title}-${fields.year}`,
    category: 'movie',
    year: null,
    creator: null,
    artworkUrl: null,
    description: null,
    rating: null,
    ratingSource: null,
    trailerUrl: null,
    seasonCount: null,
    address: null,
    lat: null,
    lng: null,
    ...fields,
  };
}

export const DUNE_2021 = createCatalogEntry({
  title: 'Dune',
  year: 2021,
  creator: 'Denis Villeneuve',
  description: 'The newer film.',
  artworkUrl: '/api/v1/catalog/artwork/dune.jpg',
  rating: 8,
  ratingSource: 'Test ratings',
  trailerUrl: 'https://example.com/trailer',
  identifiers: { imdb: 'tt1160419' },
});

export const DUNE_1984 = createCatalogEntry({
  title: 'Dune',
  year: 1984,
  creator: 'David Lynch',
  description: 'The older film.',
});
