import type { CatalogResult } from '@/api/catalog';
import { normalizeText } from '@/domain/normalize-text';

import type { InMemoryServer } from './server';

export interface CatalogEntry extends CatalogResult {
  identifiers?: Record<string, string>;
}

/** Serves `entries` in order. An entry matches when its title, creator and year hold every word. */
export function addCatalogRoutes(server: InMemoryServer, entries: readonly CatalogEntry[]): void {
  function searchEntries(query = '', category: string | undefined) {
    const words = normalizeText(query).split(' ');
    const results = entries.filter((entry) => {
      const text = normalizeText([entry.title, entry.creator, entry.year].join(' '));
      const isInCategory = category ? entry.category === category : entry.category !== 'place';
      return isInCategory && words.every((word) => text.includes(word));
    });
    return { results };
  }

  server.addRoute('GET', '/catalog/search', ({ query }) =>
    searchEntries(query.query, query.category),
  );
  server.addRoute('GET', '/places/search', ({ query }) => searchEntries(query.query, 'place'));
  server.addRoute('GET', '/catalog/lookup', ({ query: { scheme = '', value } }) => ({
    results: entries.filter((entry) => entry.identifiers?.[scheme] === value),
  }));
  server.addRoute('GET', '/catalog/entries/{id}', ({ params }) => ({
    results: entries.filter((entry) => entry.id === params.id),
  }));
}
