"""Whether two spellings of a creator or an address mean the same one."""

import math
import re

from sayso.catalog.normalization import normalize_text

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
    return any(
        _is_short_form(name, other) or _is_short_form(other, name)
        for name in _list_names(first)
        for other in _list_names(second)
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


def _list_names(credit: str) -> list[list[str]]:
    """Return the words of the whole credit, of each full name in it, and of its inverted form."""
    names = [_list_name_words(name) for name in _NAME_SEPARATOR.split(credit)]
    surname, _, given_names = credit.partition(",")
    inverted = _list_name_words(f"{given_names} {surname}")
    return [_list_name_words(credit), inverted, *(name for name in names if len(name) > 1)]


def _list_name_words(name: str) -> list[str]:
    return [word for word in normalize_text(name).split() if word not in ("the", "and")]


def _is_short_form(name: list[str], other: list[str]) -> bool:
    """Return whether `other` has all the words of `name`, which may be a surname and initials."""
    words, other_words = ([word for word in each if len(word) > 1] for each in (name, other))
    if len(words) != 1:
        return bool(words) and set(words) <= set(other_words)
    initials, other_initials = ({w[0] for w in each if w != words[0]} for each in (name, other))
    are_initials_compatible = not (initials and other_initials) or bool(initials & other_initials)
    return words == other_words[-1:] and are_initials_compatible


def _list_address_words(address: str) -> set[str]:
    return {_ADDRESS_ABBREVIATIONS.get(word, word) for word in normalize_text(address).split()}
