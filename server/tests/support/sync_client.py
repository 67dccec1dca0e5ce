"""Pushes and pulls for one account, with timestamps that increase on every change."""

from datetime import UTC, datetime, timedelta
from itertools import count
from uuid import UUID, uuid4

from sayso.library.ids import derive_default_folder_id, derive_season_id

START_TIME = datetime(2024, 1, 1, tzinfo=UTC)

_seconds = count()


def format_time(moment):
    return moment.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def build_change(entity, record_id=None, *, deleted=None, **fields):
    """Build a change that is later than every change built before it."""
    change = {
        "entity": entity,
        "id": record_id or str(uuid4()),
        "updatedAt": format_time(START_TIME + timedelta(seconds=next(_seconds))),
        "fields": fields,
    }
    return change if deleted is None else {**change, "deleted": deleted}


def build_season(item_id, number, **fields):
    season_id = str(derive_season_id(UUID(item_id), number))
    return build_change("season", season_id, deleted=False, itemId=item_id, number=number, **fields)


class SyncClient:
    def __init__(self, account):
        self.account = account

    def get_folder_id(self, category):
        return str(derive_default_folder_id(self.account.id, category))

    def build_item(self, title="Arrival", category="movie", **fields):
        fields.setdefault("folderId", self.get_folder_id(category))
        return build_change("item", title=title, category=category, **fields)

    def push(self, *changes):
        response = self.account.client.post("/sync/push", json={"changes": changes})
        assert response.status_code == 200, response.text
        return response.json()["results"]

    def apply(self, *changes):
        """Push changes that must not be rejected, and return the id of the first."""
        results = self.push(*changes)
        assert [result for result in results if result["status"] == "rejected"] == []
        return results[0]["id"]

    def save_item(self, *arguments, **fields):
        return self.apply(self.build_item(*arguments, **fields))

    def get_rejection_code(self, change):
        return self.push(change)[0]["code"]

    def pull(self, since=None):
        response = self.account.client.get("/sync/pull", params={"since": since} if since else {})
        assert response.status_code == 200, response.text
        return response.json()

    def pull_pages(self, since=None):
        pages = [self.pull(since)]
        while pages[-1]["hasMore"]:
            pages.append(self.pull(pages[-1]["cursor"]))
        return pages

    def pull_records(self, collection):
        """Return a collection's records by id."""
        return {record["id"]: record for page in self.pull_pages() for record in page[collection]}

    def pull_item(self, item_id):
        return self.pull_records("items")[item_id]

    def pull_seasons(self, item_id):
        """Return whether each season is done, by number."""
        seasons = self.pull_records("seasons").values()
        return {
            season["number"]: season["done"] for season in seasons if season["itemId"] == item_id
        }

    def pull_recommender_notes(self):
        notes = self.pull_records("recommenderNotes").values()
        return [(note["itemId"], note["personId"], note["reason"]) for note in notes]
