"""Reads restaurants, bars and cafés from Overture Places, as GeoJSON or a GeoJSON sequence."""

import re
from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import Any

import orjson

from sayso.catalog.loading.records import SourceRecord
from sayso.catalog.readers.context import ReadContext, iterate_lines, list_files

_FORMAT_NAME = "Overture Places GeoJSON with one feature a line"
_MIN_CONFIDENCE = 0.5
_COLLECTION_START = re.compile(rb'\{\s*"type":\s*"FeatureCollection"')
# Releases before 2026 have no taxonomy, only a category name.
_FOOD_CATEGORY = re.compile(r"(^|_)(restaurant|bar|pub|cafe|coffee|bakery|brewery|diner)($|_)")


def read_overture(paths: Sequence[Path], context: ReadContext) -> Iterator[SourceRecord]:
    for path in list_files(paths, "*.geojson*"):
        with context.open_file(path) as file:
            features = _iterate_features(iterate_lines(path, file))
            yield from context.parse_rows(path, _FORMAT_NAME, features, _parse_feature)


def _iterate_features(lines: Iterator[bytes]) -> Iterator[bytes]:
    """Yield the JSON text of each feature. A small collection may be on a single line."""
    for line in lines:
        is_first = _COLLECTION_START.match(line)
        is_last = line == b"]}" or line.endswith(b"}]}")
        if is_first and is_last:
            yield from map(orjson.dumps, orjson.loads(line)["features"])
        elif not is_first:
            yield line.removesuffix(b"]}" if is_last else b",")


def _parse_feature(text: bytes) -> SourceRecord | None:
    feature = orjson.loads(text)
    return _build_record(feature) if _is_included(feature["properties"]) else None


def _is_included(place: dict[str, Any]) -> bool:
    is_named = bool((place["names"] or {}).get("primary"))
    # BrightQuery lists some people's names as restaurants.
    is_reliable = all(source["dataset"] != "BrightQuery" for source in place["sources"])
    return (
        is_named
        and _is_food_or_drink(place)
        and (place.get("confidence") or 0) >= _MIN_CONFIDENCE
        and place.get("operating_status") != "permanently_closed"
        and is_reliable
    )


def _is_food_or_drink(place: dict[str, Any]) -> bool:
    if taxonomy := place.get("taxonomy"):
        return "food_and_drink" in taxonomy["hierarchy"][:1]
    categories = place.get("categories") or {}
    return bool(_FOOD_CATEGORY.search(categories.get("primary") or categories.get("main") or ""))


def _build_record(feature: dict[str, Any]) -> SourceRecord:
    place = feature["properties"]
    place_id = feature.get("id") or place["id"]
    address = (place.get("addresses") or [{}])[0]
    lng, lat = feature["geometry"]["coordinates"]
    return SourceRecord(
        category="place",
        source="overture",
        source_id=place_id,
        title=place["names"]["primary"],
        address=", ".join(filter(None, map(address.get, ("freeform", "locality", "region")))),
        lat=lat,
        lng=lng,
        identifiers={"overture": place_id},
    )
