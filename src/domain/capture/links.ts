import type { Item } from '../records';
import { capitalizeWords } from './text';

export interface CatalogIdentifier {
  scheme: 'imdb' | 'isbn10' | 'goodreads' | 'openlibrary' | 'tvmaze' | 'enwiki' | 'itunes';
  value: string;
}

/** What a link or a shared text says about its subject. */
export interface SubjectHints extends Partial<
  Pick<Item, 'category' | 'title' | 'year' | 'creator' | 'address' | 'lat' | 'lng'>
> {
  identifier?: CatalogIdentifier;
}

interface LinkRule {
  /** Matched against the host name without "www." or "m.", followed by the encoded path. */
  pattern: RegExp;
  /** Receives the pattern's decoded capture groups. */
  read: (groups: (string | undefined)[], params: URLSearchParams) => SubjectHints;
}

const FIRST_FILM_YEAR = 1888;
const COORDINATES = /^(-?\d+(?:\.\d+)?), ?(-?\d+(?:\.\d+)?)$/;

function readSlug(slug: string | undefined): string | undefined {
  return slug ? capitalizeWords(slug.replace(/[-_]+/g, ' ').trim()) : undefined;
}

/** A slug ends in a year only when its title is ambiguous, so "blade-runner-2049" has none. */
function readSlugWithYear(slug = ''): SubjectHints {
  const [, titleSlug, digits] = /^(.+)[-_](\d{4})(?:-\d)?$/.exec(slug) ?? [];
  const year = Number(digits);
  const isYear = year >= FIRST_FILM_YEAR && year <= new Date().getFullYear() + 2;
  return isYear ? { title: readSlug(titleSlug), year } : { title: readSlug(slug) };
}

function createIdentifier(scheme: CatalogIdentifier['scheme'], value: string | undefined) {
  return value ? { scheme, value } : undefined;
}

/** `label` is "Name", "Name, address" or, for a dropped pin, coordinates. */
function readPlace(label: string | null | undefined, coordinates?: string | null): SubjectHints {
  const [, lat, lng] = COORDINATES.exec(coordinates ?? label ?? '') ?? [];
  const isOnEarth = Math.abs(Number(lat)) <= 90 && Math.abs(Number(lng)) <= 180;
  const [title, ...addressParts] = label && !COORDINATES.test(label) ? label.split(/, */) : [];
  return {
    category: 'place',
    title,
    address: addressParts.join(', ') || undefined,
    ...(isOnEarth && { lat: Number(lat), lng: Number(lng) }),
  };
}

const LINK_RULES: LinkRule[] = [
  {
    pattern: /^imdb\.com\/(?:[a-z-]+\/)?title\/(tt\d{1,12})/,
    read: ([id]) => ({ identifier: createIdentifier('imdb', id) }),
  },
  {
    pattern: /^letterboxd\.com\/(?:[^/]+\/)?film\/([^/]+)/,
    read: ([slug]) => ({ category: 'movie', ...readSlugWithYear(slug) }),
  },
  { pattern: /^boxd\.it\//, read: () => ({ category: 'movie' }) },
  {
    pattern: /^(?:rottentomatoes\.com\/(m|tv)\/|themoviedb\.org\/(movie|tv)\/\d+-)([^/]+)/,
    read: ([tomatoesType, tmdbType, slug]) => ({
      category: (tomatoesType ?? tmdbType) === 'tv' ? 'tv' : 'movie',
      ...readSlugWithYear(slug),
    }),
  },
  {
    pattern: /^tvmaze\.com\/shows\/(\d{1,12})(?:\/([^/]+))?/,
    read: ([id, slug]) => ({
      category: 'tv',
      title: readSlug(slug),
      identifier: createIdentifier('tvmaze', id),
    }),
  },
  {
    pattern: /^goodreads\.com\/(?:[a-z]{2}\/)?book\/show\/(\d{1,12})(?:[-.]([^/]+))?/,
    read: ([id, slug]) => ({
      category: 'book',
      title: readSlug(slug),
      identifier: createIdentifier('goodreads', id),
    }),
  },
  {
    pattern: /^openlibrary\.org\/works\/(OL\d{1,12}W)(?:\/([^/]+))?/,
    read: ([id, slug]) => ({
      category: 'book',
      title: readSlug(slug),
      identifier: createIdentifier('openlibrary', id),
    }),
  },
  {
    // A printed book's product id is its ISBN-10.
    pattern: /^amazon\.[a-z.]+\/(?:[^/]+\/)?(?:dp|gp\/product)\/(\d{9}[\dX])/,
    read: ([isbn]) => ({ category: 'book', identifier: createIdentifier('isbn10', isbn) }),
  },
  {
    // The catalog has no Spotify ids, so these links give only a category.
    pattern: /^open\.spotify\.com\/(?:intl-[a-z-]+\/)?(?:album|track|artist|(show|episode))\//,
    read: ([podcastType]) => ({ category: podcastType ? 'podcast' : 'music' }),
  },
  {
    // With the parameter `i`, the slug names an episode and the id still names the podcast.
    pattern: /^(?:podcasts|itunes)\.apple\.com\/(?:[a-z]{2}\/)?podcast\/(?:([^/]+)\/)?id(\d{1,12})/,
    read: ([slug, id], params) => ({
      category: 'podcast',
      title: params.has('i') ? undefined : readSlug(slug),
      identifier: createIdentifier('itunes', id),
    }),
  },
  {
    pattern: /^music\.apple\.com\/[a-z]{2}\/album\/([^/]+)\/\d+/,
    read: ([slug]) => ({ category: 'music', title: readSlug(slug) }),
  },
  {
    pattern: /^en\.(?:m\.)?wikipedia\.org\/wiki\/(.+)/,
    read: ([article]) => ({
      title: readSlug(article?.replace(/_\([^()]*\)$/, '')),
      identifier: createIdentifier('enwiki', article),
    }),
  },
  {
    // "@lat,lng" is the center of the viewport; "!3d…!4d…" is the position of the place.
    pattern: /^google\.[a-z.]+\/maps\/(?:place|search)\/([^/@]+)(?:.*!3d(-?[\d.]+)!4d(-?[\d.]+))?/,
    read: ([label, lat, lng]) => readPlace(label, lat && `${lat},${lng}`),
  },
  {
    pattern:
      /^(?:google\.[a-z.]+\/maps|maps\.google\.[a-z.]+\/|maps\.app\.goo\.gl\/|goo\.gl\/maps)/,
    read: (_, params) => readPlace(params.get('q') ?? params.get('query')),
  },
  {
    pattern: /^maps\.apple\.com\//,
    read: (_, params) => ({
      ...readPlace(
        params.get('name') ?? params.get('q'),
        params.get('coordinate') ?? params.get('ll'),
      ),
      address: params.get('address') ?? undefined,
    }),
  },
];

/** URLSearchParams decodes "+" and, unlike decodeURIComponent, tolerates a malformed escape. */
function decodePathSegment(segment: string | undefined): string | undefined {
  if (segment === undefined) return undefined;
  return new URLSearchParams(`value=${segment.replaceAll('&', '%26')}`).get('value') ?? undefined;
}

export function getHostLabel(link: string): string {
  return new URL(link).hostname.replace(/^(?:www|m)\./, '');
}

/** Reads what the valid URL `link` holds, without fetching it. Returns null for an unknown site. */
export function parseLink(link: string): SubjectHints | null {
  const { pathname, searchParams } = new URL(link);
  const location = getHostLabel(link) + pathname;
  for (const { pattern, read } of LINK_RULES) {
    const match = pattern.exec(location);
    if (match) return read(match.slice(1).map(decodePathSegment), searchParams);
  }
  return null;
}
