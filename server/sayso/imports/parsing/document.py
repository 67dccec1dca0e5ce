"""An uploaded file, decoded on demand so that all readers share one parse."""

import math
import re
from dataclasses import dataclass
from functools import cached_property
from pathlib import PurePosixPath

import charset_normalizer
from pydantic import JsonValue
from pydantic_core import from_json

from sayso.imports.errors import MalformedJsonError, UnknownEncodingError
from sayso.imports.parsing.delimited import (
    Record,
    detect_delimiter,
    read_leading_records,
    read_records,
)

_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# Excludes Markdown that starts with a checkbox or a link: "[ ] Dune", "[Dune](...)".
_JSON_START = re.compile(r'\s*+(?:\{\s*+["}]|\[\s*+\{|\[\s*+"[^"]*+"\s*+[,\]]|\[\]\s*+$)')
# Surrounds a table or JSON that was copied from a chat or a Markdown page.
_CODE_FENCE = re.compile(r"^```\w*$", re.MULTILINE)


@dataclass
class Document:
    name: str
    data: bytes

    @property
    def stem(self) -> str:
        return PurePosixPath(self.name).stem.lower()

    @property
    def extension(self) -> str:
        return PurePosixPath(self.name).suffix.lower()

    @cached_property
    def text(self) -> str:
        """The content with LF line endings."""
        # The library's own ranking can prefer cp1252 for valid UTF-8 with unusual characters.
        matches = charset_normalizer.from_bytes(
            self.data, cp_isolation=_ENCODINGS, threshold=math.inf, preemptive_behaviour=False
        )
        match = min(matches, key=lambda match: _ENCODINGS.index(match.encoding), default=None)
        if match is None or "\0" in str(match):
            raise UnknownEncodingError
        return _CODE_FENCE.sub("", str(match).replace("\r\n", "\n").replace("\r", "\n"))

    @cached_property
    def is_json(self) -> bool:
        return self.extension == ".json" or _JSON_START.match(self.text) is not None

    @cached_property
    def json(self) -> JsonValue:
        """The parsed content. The parser refuses nesting deeper than 200 levels."""
        try:
            value: JsonValue = from_json(self.text)
        except ValueError as error:
            raise MalformedJsonError(f"Invalid JSON: {error}.") from error
        return value

    @cached_property
    def delimiter(self) -> str:
        return detect_delimiter(self.text)

    @cached_property
    def leading_records(self) -> list[Record]:
        """The records among which a header is searched. Syntax errors are tolerated."""
        return [] if self.is_json else read_leading_records(self.text, self.delimiter)

    @cached_property
    def records(self) -> list[Record]:
        return read_records(self.text, self.delimiter)
