import type { CatalogResult } from '@/api/catalog';

import { normalizeText } from '../normalize-text';
import type { Attribution } from './capture-line';
import type { SubjectHints } from './links';
import { stripQuotes } from './text';

/** Returns the queries that together cover each reading of `line`, most specific first. */
export function planQueries(
  line: string,
  attribution: Attribution | null,
  hints: SubjectHints | null,
): string[] {
  const title = attribution?.title ?? stripQuotes(line);
  const qualifier = hints && describesTitle(hints, title) && (hints.creator ?? hints.year);
  const queries = [
    qualifier ? `${title} ${qualifier}` : '',
    title,
    attribution?.title ? getUnsplitTitle(line, attribution) : '',
  ];
  return queries.filter(Boolean);
}

/** False once the user has replaced the title that `hints` came with. */
export function describesTitle(hints: SubjectHints, title: string): boolean {
  return !!hints.title && normalizeText(hints.title) === normalizeText(title);
}

/** The title that `line` names if its marker is part of that title. */
function getUnsplitTitle(line: string, { range }: Attribution): string {
  return range.start === 0 ? '' : line.slice(0, range.end).trim();
}

/**
 * Returns the results that show `attribution` to be part of a title: "Escape from New York".
 * A known person yields only to an equal title, and any other name also to a partly typed one.
 */
export function findUnsplitResults(
  line: string,
  attribution: Attribution,
  results: readonly CatalogResult[],
): CatalogResult[] {
  const unsplitTitle = normalizeText(getUnsplitTitle(line, attribution));
  if (!unsplitTitle) return [];
  return results.filter((result) => {
    const title = normalizeText(result.title);
    return attribution.person ? title === unsplitTitle : title.includes(unsplitTitle);
  });
}

/** Moves the results that agree with the title, year, creator and address of `hints` to the top. */
export function rankByHints(
  results: readonly CatalogResult[],
  hints: SubjectHints,
): CatalogResult[] {
  const isDescribed = (result: CatalogResult) =>
    describesTitle(hints, result.title) &&
    (['year', 'creator', 'address'] as const).every(
      (field) => !hints[field] || hints[field] === result[field],
    );
  return [...results.filter(isDescribed), ...results.filter((result) => !isDescribed(result))];
}
