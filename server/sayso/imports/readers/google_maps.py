"""Google Takeout: saved lists as CSV, and Saved Places as GeoJSON."""

import re

from pydantic import JsonValue

from sayso.imports.parsing.dates import parse_date
from sayso.imports.parsing.document import Document
from sayso.imports.parsing.json_values import get_entries, get_text, get_value
from sayso.imports.parsing.mapping import TableFormat
from sayso.imports.parsing.table import Cells, build_table, find_header, to_key
from sayso.imports.parsing.types import ImportOptions, ImportRow, MappedField, ParsedFile
from sayso.imports.parsing.values import parse_link

_MAPS_URL = re.compile(r"https?://(?:(?:www\.)?google\.[a-z.]+/maps|maps\.google\.)")
# The customer id is decimal in "cid=..." and the second hexadecimal number in "0x...:0x...".
_DECIMAL_CID = re.compile(r"[?&]cid=([0-9]{1,20})")
_HEXADECIMAL_CID = re.compile(r"0x[0-9a-f]{1,16}:0x([0-9a-f]{1,16})")


def matches(document: Document) -> bool:
    if document.is_json:
        return get_text(document.json, "type") == "FeatureCollection"
    return _find_list_header(document) is not None


def read(document: Document, options: ImportOptions) -> ParsedFile:
    if document.is_json:
        features = enumerate(get_entries(document.json, "features"), start=1)
        return ParsedFile("googleMaps", [_read_feature(*feature) for feature in features])
    table = build_table(document.records, _find_list_header(document))
    # The names are translated, but the title and the note always precede the URL.
    keys = [to_key(column) for column in table.columns]
    columns: dict[MappedField, tuple[str, ...]] = {
        "title": ("title", keys[0]),
        "note": ("note", keys[1]),
        "comment": ("comment", "kommentar", "commentaire", "comentario", "commento"),
        "link": ("url",),
    }
    saved_list = TableFormat("googleMaps", columns, category="place", refine_row=_refine_row)
    return saved_list.read_table(table, options)


def _find_list_header(document: Document) -> int | None:
    records = document.leading_records
    if not any(_MAPS_URL.match(cell) for record in records for cell in record.cells):
        return None
    index = find_header(records, ("title", "note", "url"))
    if index is None:
        index = find_header(records, ("url",))
        is_translated = index is not None and records[index].cells[2:3] == ["URL"]
        return index if is_translated else None
    return index


def _refine_row(row: ImportRow, cells: Cells) -> None:
    url = cells.get("url")
    row.source_id = _find_source_id(url)
    # The same archive holds saved web pages and images.
    if url and not _MAPS_URL.match(url):
        row.failure = "unsupported_type"


def _read_feature(number: int, feature: JsonValue) -> ImportRow:
    properties = get_value(feature, "properties")

    def get_property(*paths: str) -> str:
        return next(filter(None, (get_text(properties, *path.split(".")) for path in paths)), "")

    url = get_property("google_maps_url", "Google Maps URL")
    row = ImportRow(
        number=number,
        title=get_property("location.name", "Title", "Location.Business Name", "name"),
        category="place",
        address=get_property("location.address", "Location.Address", "address"),
        added_at=parse_date(get_property("date", "Published")),
        link=parse_link(url),
        source_id=_find_source_id(url),
    )
    match get_value(feature, "geometry", "coordinates"):
        # GeoJSON puts the longitude first. Google writes [0, 0] for an unknown position.
        case [int() | float() as lng, int() | float() as lat, *_] if lng or lat:
            if abs(lat) <= 90 and abs(lng) <= 180:
                row.lat, row.lng = float(lat), float(lng)
    return row


def _find_source_id(url: str) -> str | None:
    if match := _DECIMAL_CID.search(url):
        return f"googleMaps:{int(match[1])}"
    if match := _HEXADECIMAL_CID.search(url):
        return f"googleMaps:{int(match[1], 16)}"
    return f"googleMaps:{url}" if url else None
