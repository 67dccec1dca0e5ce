"""Value types and limits of the library's records."""

from typing import Literal

Category = Literal["movie", "tv", "book", "music", "podcast", "place"]
ExternalSource = Literal["catalog", "places", "manual", "import"]
ItemStatus = Literal["todo", "done"]
Verdict = Literal["loved", "liked", "notForMe"]

MAX_TITLE_LENGTH = 200
MAX_CREATOR_LENGTH = 200
MAX_ADDRESS_LENGTH = 300
MAX_DESCRIPTION_LENGTH = 5000
MAX_URL_LENGTH = 2000
MAX_REASON_LENGTH = 1000
MAX_NOTE_LENGTH = 2000
MAX_PERSON_NAME_LENGTH = 60
MAX_LIST_NAME_LENGTH = 40
MAX_SEASON_NUMBER = 200
MAX_GOAL_TARGET = 1000
MAX_RANKED_ITEM_COUNT = 100
