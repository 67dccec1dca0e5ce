import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sayso.catalog.normalization import build_title_key, normalize_text
from sayso.catalog.terms import build_typo_keys, build_typo_probes


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  Amélie ", "amelie"),
        ("Schindler’s List", "schindlers list"),
        ("Spider-Man: No Way Home", "spider man no way home"),
        ("Rick & Morty", "rick and morty"),
        ("Jo Nesbø, Stanisław Lem, Æon, Straße", "jo nesbo stanislaw lem aeon strasse"),
        ("İstanbul", "istanbul"),
        ("Ёлки", "елки"),
        ("ＡＫＩＲＡ", "akira"),
        ("기생충", "기생충"),
        ("ゴジラ", "ゴジラ"),
        ("दंगल", "दंगल"),
        ("÷", "÷"),
        (" \t", ""),
    ],
)
def test_normalize_text(text, expected):
    assert normalize_text(text) == expected


@pytest.mark.parametrize(
    ("first", "second"),
    [("the matrix", "matrix"), ("spider man", "spiderman"), ("rocky ii", "rocky 2")],
)
def test_spellings_of_one_title_share_a_key(first, second):
    assert build_title_key(first) == build_title_key(second)


@given(st.text())
def test_normalization_is_idempotent(text):
    assert normalize_text(normalize_text(text)) == normalize_text(text)


@given(st.text())
def test_normalized_words_are_separated_by_single_spaces(text):
    normalized = normalize_text(text)
    assert normalized == " ".join(normalized.split())


@given(st.text(), st.sampled_from(["NFC", "NFD"]))
def test_normalization_ignores_the_unicode_form(text, form):
    assert normalize_text(unicodedata.normalize(form, text)) == normalize_text(text)


@given(st.text(st.characters(max_codepoint=0x4FF, categories=["Lu", "Ll", "Zs"])))
def test_normalization_ignores_case(text):
    assert normalize_text(text.lower()) == normalize_text(text)


@given(st.text("abc", min_size=3, max_size=12), st.data())
def test_typo_probes_find_a_text_after_any_single_edit(stored, data):
    index = data.draw(st.integers(0, len(stored) - 2))
    first, second = stored[index : index + 2]
    edits = [first, second, "x" + second, first + "x", first + "x" + second, second + first]
    typed = stored[:index] + data.draw(st.sampled_from(edits)) + stored[index + 2 :]
    assert set(build_typo_probes(typed, len(stored))) & set(build_typo_keys(stored))
