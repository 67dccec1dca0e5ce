"""The record that every reader produces. Its camelCase form is the JSON Lines format."""

from typing import Annotated

from pydantic import ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel
from pydantic.dataclasses import dataclass

from sayso.catalog.normalization import normalize_text
from sayso.catalog.schemas import Category

MAX_TITLE_LENGTH = 200
MAX_ALTERNATIVE_TITLES = 20
MAX_IDENTIFIER_VALUES = 200
MAX_SEASON_COUNT = 200
_MAX_CREATOR_LENGTH = 200
_MAX_ADDRESS_LENGTH = 300
_MAX_DESCRIPTION_LENGTH = 2000
_MAX_URL_LENGTH = 1000

Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Name = Annotated[Text, StringConstraints(min_length=1, max_length=MAX_TITLE_LENGTH)]
IdentifierValue = Annotated[Text, StringConstraints(max_length=300)]
IdentifierValues = Annotated[list[IdentifierValue], Field(max_length=MAX_IDENTIFIER_VALUES)]


@dataclass(
    kw_only=True,
    config=ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        coerce_numbers_to_str=True,
        allow_inf_nan=False,
    ),
)
class SourceRecord:
    """What one source says about one work or place."""

    category: Category
    source: Name
    """The source's name. In "a+b", `source_id` belongs to a, and b contributed fields."""
    source_id: Name
    title: Name
    alternative_titles: list[Text] = Field(default_factory=list)
    year: Annotated[int, Field(ge=-3000, le=2200)] | None = None
    creator: Text | None = None
    description: Text | None = None
    rating: Annotated[float, Field(ge=0, le=10)] | None = None
    rating_source: Name | None = None
    rating_votes: Annotated[int, Field(ge=0, lt=2**31)] | None = None
    popularity: Annotated[float, Field(ge=0)] | None = None
    """Any measure that is higher for better-known works. Only its order matters."""
    artwork_url: Text | None = None
    artwork_file: Text | None = None
    trailer_url: Text | None = None
    season_count: Annotated[int, Field(ge=0)] | None = None
    address: Text | None = None
    lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    lng: Annotated[float, Field(ge=-180, le=180)] | None = None
    identifiers: Annotated[
        dict[Name, IdentifierValue | IdentifierValues | None], Field(max_length=30)
    ] = Field(default_factory=dict)
    is_enrichment: bool = False
    """Whether the record only adds to an entry that has one of its identifiers."""

    def __post_init__(self) -> None:
        """Refuse an unsearchable record, and repair the optional fields that dumps get wrong."""
        if not self.title.isalnum() and not normalize_text(self.title):
            raise ValueError("title has no visible character")
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        self.alternative_titles = [
            title for title in self.alternative_titles if 0 < len(title) <= MAX_TITLE_LENGTH
        ][:MAX_ALTERNATIVE_TITLES]
        self.creator = _shorten_text(self.creator, _MAX_CREATOR_LENGTH)
        self.address = _shorten_text(self.address, _MAX_ADDRESS_LENGTH)
        self.description = _shorten_text(self.description, _MAX_DESCRIPTION_LENGTH)
        self.artwork_url = _keep_web_url(self.artwork_url)
        self.trailer_url = _keep_web_url(self.trailer_url)
        self.season_count = min(self.season_count or 0, MAX_SEASON_COUNT) or None


def get_primary_source(source: str) -> str:
    return source.partition("+")[0]


def _shorten_text(text: str | None, max_length: int) -> str | None:
    if text and len(text) > max_length:
        return text[: max_length - 1].rstrip() + "…"
    return text or None


def _keep_web_url(url: str | None) -> str | None:
    is_valid = url and url.startswith(("https://", "http://")) and len(url) <= _MAX_URL_LENGTH
    return url if is_valid else None
