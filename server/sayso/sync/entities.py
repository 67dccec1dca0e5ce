"""Maps each entity name on the wire to its table and schemas."""

from dataclasses import dataclass

from pydantic import BaseModel

from sayso.library.models import (
    Folder,
    Goal,
    Item,
    Person,
    RankedList,
    RecommenderNote,
    Season,
    SyncedRecord,
)
from sayso.sync import record_schemas as records
from sayso.sync.schemas import EntityName


@dataclass(frozen=True)
class Entity:
    model: type[SyncedRecord]
    record_schema: type[BaseModel]
    # The key of a pull's response that lists this entity's records.
    collection: str
    # The fields without which a change cannot create a record.
    required_fields: set[str]


ENTITIES: dict[EntityName, Entity] = {
    "item": Entity(Item, records.ItemRecord, "items", {"category", "title", "folder_id"}),
    "season": Entity(Season, records.SeasonRecord, "seasons", {"item_id", "number"}),
    "recommenderNote": Entity(
        RecommenderNote, records.RecommenderNoteRecord, "recommenderNotes", {"item_id"}
    ),
    "person": Entity(Person, records.PersonRecord, "people", {"name"}),
    "folder": Entity(Folder, records.FolderRecord, "folders", {"name"}),
    "goal": Entity(Goal, records.GoalRecord, "goals", {"target", "deadline"}),
    "rankedList": Entity(RankedList, records.RankedListRecord, "rankedLists", {"name"}),
}
