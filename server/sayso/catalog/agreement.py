"""Whether two spellings of a creator or an address mean the same one."""

import math
import re

from sayso.catalog.normalization import ARTICLES, normalize_text

_NAME_SEPARATOR = re.compile(r"[,;/&]| and | with ")
_ADDRESS_ABBREVIATIONS = {
    "street": "st",
    "avenue": "ave",
    "road": "rd",
    "boulevard": "blvd",
    "drive": "dr",
    "north": "n",
    "south": "s",
    "east": "e",
    "west": "w",
}
_EARTH_RADIUS_KM = 6371


def do_creators_agree(first: str, second: str) -> bool:
    """Return whether one credit is part of the other, or both name a common person.

    "Nolan" and "Nolan, Christopher" agree with "Christopher Nolan"; "Jonathan Nolan" does not.
    """
    if normalize_text(first).replace(" ", "") == normalize_text(second).replace(" ", ""):
        return True
    first_names, second_names = _list_names(first), _list_names(second)
    return any(name <= other for name in first_names for other in second_names) or any(
        name <= other for name in second_names for other in first_names
    )


def do_addresses_agree(first: str, second: str) -> bool:
    """Return whether one address is part of the other, or both have the same street line."""
    first_words, second_words = _list_address_words(first), _list_address_words(second)
    if first_words <= second_words or second_words <= first_words:
        return True
    street = _list_address_words(first.partition(",")[0])
    has_house_number = any(word.isdigit() for word in street)
    return has_house_number and street == _list_address_words(second.partition(",")[0])


def compute_distance_km(lat: float, lng: float, other_lat: float, other_lng: float) -> float:
    """Return the great-circle distance between two coordinates."""
    haversine = (
        math.sin(math.radians(other_lat - lat) / 2) ** 2
        + math.cos(math.radians(lat))
        * math.cos(math.radians(other_lat))
        * math.sin(math.radians(other_lng - lng) / 2) ** 2
    )
    return 2 * _EARTH_RADIUS_KM * math.asin(min(1, math.sqrt(haversine)))


def _list_names(credit: str) -> list[set[str]]:
    """Return the words, without initials, of the whole credit and of each full name in it."""
    whole = _list_name_words(credit)
    names = [_list_name_words(name) for name in _NAME_SEPARATOR.split(credit)]
    return [name for name in names if len(name) > 1] + ([whole] if whole else [])


def _list_name_words(name: str) -> set[str]:
    return {word for word in normalize_text(name).split() if len(word) > 1} - ARTICLES - {"and"}


def _list_address_words(address: str) -> set[str]:
    return {_ADDRESS_ABBREVIATIONS.get(word, word) for word in normalize_text(address).split()}
