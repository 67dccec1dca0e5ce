"""Tables of the catalog. Only the loader writes rows, so they have no foreign keys to check."""

from itertools import pairwise
from typing import get_args
from uuid import UUID

from sqlalchemy import REAL, Index, Integer, SmallInteger, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from sayso.catalog.schemas import WorkCategory
from sayso.core.database import Base

WORK_CATEGORIES: tuple[str, ...] = get_args(WorkCategory)

# Each popularity tier has its own word index and about seven times the rows of the one before.
# A statement uses a partial index only if it repeats the condition literally.
TIER_THRESHOLDS = (66, 52, 38)
TIER_CONDITIONS = tuple(
    f"category <> 'place' AND popularity < {upper} AND popularity >= {lower}"
    for upper, lower in pairwise((1000, *TIER_THRESHOLDS, 0))
)
POPULAR_CONDITION = f"popularity >= {TIER_THRESHOLDS[1]}"
# An entry that no source ranks scores less than this.
MIN_RANKED_POPULARITY = 18
PLACE_CONDITION = "category = 'place'"
RANKED_PLACE_CONDITION = f"{PLACE_CONDITION} AND popularity >= {MIN_RANKED_POPULARITY}"

# Compares bytes, which is faster than any locale and makes a prefix a range.
_BinaryText = Text(collation="C")


class CatalogEntry(Base):
    """One work or place, merged from all its sources."""

    __tablename__ = "catalog_entries"
    __table_args__ = (
        # A load looks up identifiers by the thousand, and each lookup would scan a pending list.
        Index(
            "ix_catalog_entries_identifiers",
            "identifiers",
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    category: Mapped[str]
    title: Mapped[str]
    alternative_titles: Mapped[list[str]] = mapped_column(ARRAY(Text))
    year: Mapped[int | None]
    creator: Mapped[str | None]
    description: Mapped[str | None]
    rating: Mapped[float | None]
    rating_source: Mapped[str | None]
    rating_votes: Mapped[int | None]
    popularity: Mapped[float | None]
    # The address at the source, which is never sent to a phone.
    artwork_url: Mapped[str | None]
    # The file name of our own copy.
    artwork_name: Mapped[str | None]
    trailer_url: Mapped[str | None]
    season_count: Mapped[int | None]
    address: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    identifiers: Mapped[list[str]] = mapped_column(ARRAY(_BinaryText))
    sources: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The source of each field that did not come from the first of `sources`.
    field_sources: Mapped[dict[str, str]] = mapped_column(JSONB)


class CatalogTitle(Base):
    """One title of an entry in normalized form, with the keys by which search finds it."""

    __tablename__ = "catalog_titles"
    __table_args__ = (
        Index("ix_catalog_titles_title_key", "category", "title_key", text("popularity DESC")),
        Index(
            "ix_catalog_titles_popular_title_key",
            "category",
            "title_key",
            text("popularity DESC"),
            postgresql_where=text(POPULAR_CONDITION),
        ),
        Index("ix_catalog_titles_typo_keys", "typo_keys", postgresql_using="gin"),
        *(
            Index(
                f"ix_catalog_titles_terms_{name}",
                "terms",
                postgresql_using="gin",
                postgresql_where=text(condition),
            )
            for name, condition in (
                *enumerate(TIER_CONDITIONS),
                ("places", PLACE_CONDITION),
                ("ranked_places", RANKED_PLACE_CONDITION),
            )
        ),
    )

    entry_id: Mapped[UUID] = mapped_column(primary_key=True)
    # 0 for the main title.
    position: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    category: Mapped[str] = mapped_column(_BinaryText)
    title: Mapped[str]
    title_key: Mapped[str] = mapped_column(_BinaryText)
    creator: Mapped[str]
    # The words of the title, then of the creator, address and year, each after a space.
    words: Mapped[str] = mapped_column(_BinaryText)
    popularity: Mapped[float] = mapped_column(REAL)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    terms: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    typo_keys: Mapped[list[int]] = mapped_column(ARRAY(Integer))


class CatalogStem(Base):
    """The vocabulary for correcting a word: the first letters of every indexed word."""

    __tablename__ = "catalog_stems"

    typo_key: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    # The stems that have this key, joined by spaces.
    stems: Mapped[str] = mapped_column(_BinaryText)


class CatalogSource(Base):
    """A source that has contributed to a category."""

    __tablename__ = "catalog_sources"

    name: Mapped[str] = mapped_column(primary_key=True)
    category: Mapped[str] = mapped_column(primary_key=True)
    # Record counts by popularity bucket, which let a small update be ranked among a whole dump.
    popularity_histogram: Mapped[dict[str, int]] = mapped_column(JSONB)


class CatalogArtworkFailure(Base):
    """An artwork address that could not be downloaded, which later runs skip."""

    __tablename__ = "catalog_artwork_failures"

    entry_id: Mapped[UUID] = mapped_column(primary_key=True)
    artwork_url: Mapped[str]
