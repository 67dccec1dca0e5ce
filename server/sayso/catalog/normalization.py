"""Text normalization shared by loading, searching and matching."""

import re
import unicodedata

ARTICLES = frozenset({"the", "a", "an"})

_APOSTROPHES = re.compile("['`´‘’ʻʼ]")
# Letters that NFKD does not decompose, and the one symbol that is read as a word.
_REPLACEMENTS = {
    "æ": "ae",
    "œ": "oe",
    "ø": "o",
    "ł": "l",
    "đ": "d",
    "ð": "d",
    "þ": "th",
    "ħ": "h",
    "ı": "i",
    "ŋ": "n",
    "ŧ": "t",
    "&": " and ",
}
# Diacritics, Hebrew and Arabic vowel points, and variation selectors. The marks of other
# scripts (Indic vowel signs, Japanese voicing marks) distinguish words and are kept.
_OPTIONAL_MARKS = re.compile(
    "[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0640\u064b-\u065f\u20d0-\u20ff\ufe00-\ufe0f]"
)
ROMAN_NUMERALS = {"ii": "2", "iii": "3", "iv": "4", "v": "5", "vi": "6", "vii": "7", "viii": "8"}


class _FoldingTable(dict[int, str]):
    """A `str.translate` table that computes the entry of a code point on first use."""

    def __missing__(self, code_point: int) -> str:
        character = chr(code_point)
        category = unicodedata.category(character)
        if character in _REPLACEMENTS:
            folded = _REPLACEMENTS[character]
        elif category == "Cf" or _OPTIONAL_MARKS.match(character) or _APOSTROPHES.match(character):
            folded = ""
        else:
            folded = character if category[0] in "LMN" else " "
        self[code_point] = folded
        return folded


_FOLDING_TABLE = _FoldingTable()


def normalize_text(text: str) -> str:
    """Return the words of `text` without case, accents or punctuation, joined by single spaces.

    Text without a letter or digit, such as the album title "÷", keeps its symbols.
    """
    if text.isascii():
        decomposed = text.lower()
        folded = decomposed.translate(_FOLDING_TABLE)
    else:
        # NFKD turns the acute accent, often typed as an apostrophe, into a space and a mark.
        compatible = unicodedata.normalize("NFKD", text.replace("´", "'"))
        decomposed = unicodedata.normalize("NFKD", compatible.casefold())
        folded = unicodedata.normalize("NFC", decomposed.translate(_FOLDING_TABLE))
    return " ".join(folded.split()) or "".join(
        character for character in decomposed if unicodedata.category(character)[0] in "PS"
    )


def has_apostrophe(text: str) -> bool:
    return _APOSTROPHES.search(text) is not None


def strip_article(normalized_title: str) -> str:
    """Remove a leading English article, unless it is the whole title."""
    first_word, _, remainder = normalized_title.partition(" ")
    return remainder if remainder and first_word in ARTICLES else normalized_title


def build_title_key(normalized_title: str) -> str:
    """Return the key that is equal for spellings of one title.

    It ignores a leading article, spaces ("spider man") and the notation of a sequel number.
    """
    first_word, *other_words = strip_article(normalized_title).split(" ")
    return first_word + "".join([ROMAN_NUMERALS.get(word, word) for word in other_words])
