"""Response bodies of the catalog routes."""

from typing import Literal

from sayso.core.schemas import ApiModel

WorkCategory = Literal["movie", "tv", "book", "music", "podcast"]
Category = Literal[WorkCategory, "place"]


class CatalogResult(ApiModel):
    id: str
    category: Category
    title: str
    year: int | None
    creator: str | None
    artwork_url: str | None
    description: str | None
    rating: float | None
    rating_source: str | None
    trailer_url: str | None
    season_count: int | None
    address: str | None
    lat: float | None
    lng: float | None


class CatalogResults(ApiModel):
    results: list[CatalogResult]


class SourceCredit(ApiModel):
    name: str
    license: str | None
    url: str | None


class SourceCredits(ApiModel):
    sources: list[SourceCredit]
