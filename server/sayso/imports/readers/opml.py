"""Podcast subscriptions in OPML."""

import html
import re
import uuid

from lxml import etree

from sayso.imports.errors import MalformedXmlError
from sayso.imports.parsing.document import Document
from sayso.imports.parsing.rows import check_row_count
from sayso.imports.parsing.types import ImportOptions, ImportRow, ParsedFile

# The namespace of <podcast:guid> in the Podcasting 2.0 specification.
_PODCAST_GUID_NAMESPACE = uuid.UUID("ead4c236-bf58-58c6-a2c6-a6b28d128cb6")
_ROOT_TAG = re.compile(r"<opml[\s>]", re.IGNORECASE)


def matches(document: Document) -> bool:
    is_markup = document.text.lstrip().startswith("<")
    return is_markup and _ROOT_TAG.search(document.text) is not None


def read(document: Document, options: ImportOptions) -> ParsedFile:
    rows: list[ImportRow] = []
    for outline in _parse_xml(document.text).iter("{*}outline"):
        attributes = {str(name).lower(): _unescape(value) for name, value in outline.items()}
        # An outline without a feed is a group or an episode.
        if feed_url := attributes.get("xmlurl"):
            rows.append(_read_podcast(len(rows) + 1, feed_url, attributes))
            check_row_count(len(rows))
    return ParsedFile("opml", rows)


def _parse_xml(text: str) -> etree._Element:
    """Parse `text` with every "&" escaped.

    That accepts the bare ampersands of some exporters, and leaves the parser no entity to expand.
    """
    parser = etree.XMLParser(encoding="utf-8", resolve_entities=False, no_network=True)
    try:
        return etree.fromstring(text.strip().replace("&", "&amp;").encode(), parser)
    except etree.XMLSyntaxError as error:
        raise MalformedXmlError(f"Invalid XML on line {error.lineno}.") from error


def _unescape(value: str) -> str:
    """Decode complete character references only, so that "?a=1&copy=2" stays intact."""
    return re.sub(r"&#?\w{1,10};", lambda match: html.unescape(match[0]), value).strip()


def _read_podcast(number: int, feed_url: str, attributes: dict[str, str]) -> ImportRow:
    # A feed URL can hold a private token, so only its hash leaves this function.
    bare_url = re.sub(r"^\w+://", "", feed_url).rstrip("/")
    guid = str(uuid.uuid5(_PODCAST_GUID_NAMESPACE, bare_url))
    names = (attributes.get("text"), attributes.get("title"))
    title = next((name for name in names if name and bare_url not in name), "")
    row = ImportRow(number, title, "podcast")
    row.source_id = f"podcast:{guid}"
    row.identifiers["podcastGuid"] = guid
    if re.fullmatch(r"[0-9]{1,12}", apple_id := attributes.get("applepodcastsid", "")):
        row.identifiers["itunes"] = apple_id
    return row
