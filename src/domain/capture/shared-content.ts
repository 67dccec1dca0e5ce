import { LIMITS } from '../limits';
import { normalizeText } from '../normalize-text';
import { parseShareText } from '../share-text';
import { parseLink, type SubjectHints } from './links';
import { stripQuotes, toSingleLine } from './text';

/** A link or a share text that was pasted, or shared by another app. */
export interface SharedContent extends SubjectHints {
  /** The text to search for, with a typed attribution if there is one: "Dune from Sam". */
  line: string;
  link?: string;
  /** What the sender wrote beside a link or share text that has its own title. */
  comment?: string;
}

// The lookbehind keeps matching linear: a host name is tried only from its first character.
const LINK = /(https?:\/\/\S+)|(?<![a-z\d.-])(?:[a-z\d-]+\.)+[a-z]{2,}\/\S+/i;
const ATTRIBUTION = /^(?:from|via) /i;

/** The wording that other apps put around a title when they share it. */
const BOILERPLATE = [
  /^(?:check out|listen to|watch) (?:this (?:book|movie|show|podcast|album) on \w+: )?/i,
  / (?:on|[-|·•]) (?:IMDb|Letterboxd|Goodreads|Spotify|Apple (?:Podcasts|Music)|Google Maps|Wikipedia|Netflix)[.!:]?$/i,
  /\s?[-–—:]$/,
];
const TITLE_WITH_YEAR = /^(.+) \((?:TV (?:Mini )?Series )?(\d{4})[\d –-]*\)/;
const TITLE_WITH_CREATOR = /^(.+?)(?: - (?:album|song))? by (.+)$/i;

function findLink(text: string): { link: string; otherText: string } | null {
  const match = LINK.exec(text);
  if (!match) return null;
  const [matchedText, textWithScheme] = match;
  // Sentence punctuation is not part of a link, but "Dune_(novel)" is.
  const address = matchedText.replace(
    matchedText.includes('(') ? /[.,;!?"”>]+$/ : /[.,;!?"”>)]+$/,
    '',
  );
  const link = textWithScheme ? address.replace(/^http/i, 'http') : `https://${address}`;
  if (link.length > LIMITS.link || !URL.canParse(link)) return null;
  // Without a scheme, only a known site distinguishes a link from a title such as "Mr.Robot/S1".
  if (!textWithScheme && !parseLink(link)) return null;
  const before = text.slice(0, match.index).replace(/[(<"“]$/, '');
  return { link, otherText: `${before} ${text.slice(match.index + matchedText.length)}`.trim() };
}

/** Reads the text that accompanies a link as a description of its subject. */
function parseCaption(text: string, { category }: SubjectHints): SubjectHints {
  if (category === 'place') {
    const [title = '', ...addressLines] = text
      .split(/\n| · /)
      .map(toSingleLine)
      .filter(Boolean);
    return { title, ...(addressLines.length > 0 && { address: addressLines.join(', ') }) };
  }
  const caption = BOILERPLATE.reduce(
    (rest, pattern) => rest.replace(pattern, ''),
    toSingleLine(text),
  );
  const [, titleBeforeYear, year] = TITLE_WITH_YEAR.exec(stripQuotes(caption)) ?? [];
  if (titleBeforeYear) return { title: stripQuotes(titleBeforeYear), year: Number(year) };

  // Only these sites name a creator, so a film such as "Stand by Me" is left whole.
  const hasCreator = category === 'book' || category === 'music';
  const [, title, creator] = (hasCreator && TITLE_WITH_CREATOR.exec(caption)) || [];
  return title ? { title: stripQuotes(title), creator } : { title: stripQuotes(caption) };
}

/** Combines a subject that has a title with text that is an attribution or a comment. */
function appendText(hints: SubjectHints, title: string, text: string): SharedContent {
  if (ATTRIBUTION.test(text)) return { ...hints, line: `${title} ${text}` };
  if (normalizeText(text).startsWith(`${normalizeText(title)} from `))
    return { ...hints, line: text };
  return { ...hints, line: title, comment: stripQuotes(text) || undefined };
}

function parseLinkWithText(hints: SubjectHints, text: string): SharedContent {
  const line = toSingleLine(text);
  if (!hints.title && ATTRIBUTION.test(line)) return { ...hints, line };
  const caption = parseCaption(text, hints);
  const captionTitle = caption.title ?? '';
  if (!hints.title || normalizeText(captionTitle) === normalizeText(hints.title)) {
    return { ...hints, ...caption, line: captionTitle };
  }
  return appendText(hints, toSingleLine(hints.title), line);
}

/** Returns null when `text` holds neither a link nor Sayso's share text. */
export function parseSharedContent(text: string): SharedContent | null {
  const shared = parseShareText(text);
  if (shared) return appendText(shared.item, shared.item.title, shared.otherText);

  const found = findLink(text);
  if (!found) return null;
  return { ...parseLinkWithText(parseLink(found.link) ?? {}, found.otherText), link: found.link };
}
