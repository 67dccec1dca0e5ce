from typing import Annotated

import pytest
from pydantic import Field, TypeAdapter, ValidationError

from sayso.core.schemas import Text, TrimmedText

text = TypeAdapter(Annotated[Text, Field(max_length=3)])
trimmed_text = TypeAdapter(Annotated[TrimmedText, Field(max_length=3)])


@pytest.mark.parametrize("adapter", [text, trimmed_text])
@pytest.mark.parametrize("value", ["a\x00", "\ud800", "abcd"])
def test_unstorable_or_long_text_is_refused(adapter, value):
    with pytest.raises(ValidationError):
        adapter.validate_python(value)


def test_length_counts_code_points():
    assert text.validate_python("🎬🎬🎬") == "🎬🎬🎬"


def test_length_is_checked_after_trimming():
    assert trimmed_text.validate_python("  abc ") == "abc"


def test_blank_trimmed_text_is_refused():
    with pytest.raises(ValidationError):
        trimmed_text.validate_python("  ")


def test_limit_appears_in_the_json_schema():
    assert text.json_schema()["maxLength"] == 3
