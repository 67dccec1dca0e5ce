import { getNewName, parseCaptureLine, suggestNames } from '@/domain/capture/capture-line';
import {
  describesTitle,
  findUnsplitResults,
  planQueries,
  rankByHints,
} from '@/domain/capture/search-plan';
import { parseSharedContent } from '@/domain/capture/shared-content';
import { stripQuotes, toSingleLine } from '@/domain/capture/text';
import type { CaptureInputState } from '@/hooks/capture/use-capture-input';
import { useCatalogSearch } from '@/hooks/capture/use-catalog-search';
import { useRankedPeople } from '@/hooks/capture/use-ranked-people';

/** Interprets Quick Add's input and searches for it. The results decide an ambiguous "from". */
export function useCaptureSearch({ text, category, pasted }: CaptureInputState) {
  const people = useRankedPeople();
  const typedContent = parseSharedContent(text);
  const shared = typedContent ?? pasted;
  const line = typedContent?.line ?? text;
  const reading = parseCaptureLine(line, people, !!shared?.identifier);
  const search = useCatalogSearch({
    queries: planQueries(line, reading, shared).map(toSingleLine).filter(Boolean),
    category,
    identifier: shared?.identifier,
  });

  const unsplitResults = reading ? findUnsplitResults(line, reading, search.results) : [];
  const attribution = unsplitResults.length > 0 ? null : reading;
  const results = unsplitResults.length > 0 ? unsplitResults : search.results;
  // Without a known person the whole line is the title, so a typed save is never split by mistake.
  const isSplit = attribution && (attribution.person || !attribution.title);
  const typedTitle = toSingleLine(isSplit ? attribution.title : stripQuotes(line));

  return {
    ...search,
    results: shared && !shared.identifier ? rankByHints(results, shared) : results,
    attribution,
    highlight: attribution?.person && !typedContent ? attribution.range : null,
    nameSuggestions: attribution ? suggestNames(attribution, people) : [],
    newName: (attribution && getNewName(attribution)) ?? undefined,
    link: shared?.link,
    comment: shared?.comment,
    typedTitle,
    /** The details that came with the title, for a save as typed. */
    typedDetails:
      shared && describesTitle(shared, typedTitle)
        ? { year: shared.year, creator: shared.creator, lat: shared.lat, lng: shared.lng }
        : {},
  };
}
