"""A temporary multimap on disk, so that a reader can join large tables in bounded memory."""

import sqlite3
from collections.abc import Iterable, Iterator
from contextlib import closing, contextmanager
from typing import Any

import orjson


class JoinStore:
    """Holds JSON values by table name and key, in insertion order."""

    def __init__(self, connection: sqlite3.Connection) -> None:
        self._connection = connection
        connection.execute("CREATE TABLE rows (name TEXT, key TEXT, value BLOB)")
        connection.execute("CREATE INDEX rows_key ON rows (name, key)")

    def add_rows(self, name: str, rows: Iterable[tuple[str, object]]) -> None:
        encoded_rows = ((name, key, orjson.dumps(value)) for key, value in rows)
        self._connection.executemany("INSERT INTO rows VALUES (?, ?, ?)", encoded_rows)

    def list_values(self, name: str, key: str) -> list[Any]:
        statement = "SELECT value FROM rows WHERE name = ? AND key = ? ORDER BY rowid"
        return [
            orjson.loads(value) for (value,) in self._connection.execute(statement, (name, key))
        ]

    def get_first_value(self, name: str, key: str) -> Any:
        """Return None if `key` has no value."""
        statement = "SELECT value FROM rows WHERE name = ? AND key = ? ORDER BY rowid LIMIT 1"
        row = self._connection.execute(statement, (name, key)).fetchone()
        return orjson.loads(row[0]) if row else None

    def has_key(self, name: str, key: str) -> bool:
        statement = "SELECT 1 FROM rows WHERE name = ? AND key = ?"
        return self._connection.execute(statement, (name, key)).fetchone() is not None

    def iterate_values(self, name: str) -> Iterator[Any]:
        rows = self._connection.execute("SELECT value FROM rows WHERE name = ?", (name,))
        return (orjson.loads(value) for (value,) in rows)


@contextmanager
def open_join_store() -> Iterator[JoinStore]:
    # With an empty path, SQLite uses a temporary file that it deletes on close.
    with closing(sqlite3.connect("")) as connection:
        yield JoinStore(connection)
