"""Storage for uploads and artwork. A key is a relative path such as `users/<id>/photos/<id>`."""

import errno
import shutil
from collections.abc import Iterator
from contextlib import suppress
from pathlib import Path
from typing import Protocol
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from sayso.core.errors import StorageFullError

USERS_DIRECTORY_KEY = "users"


def get_user_key(user_id: UUID, *parts: str) -> str:
    """Build a key under the user's directory, which account deletion removes."""
    return "/".join((USERS_DIRECTORY_KEY, str(user_id), *parts))


class FileStorage(Protocol):
    async def save(self, key: str, content: bytes) -> None:
        """Replace the file atomically. Raise StorageFullError when there is no space."""

    def get_path(self, key: str) -> Path:
        """Return the local path for reading. The file may not exist."""

    def list_names(self, directory_key: str) -> Iterator[str]:
        """Yield the names of the directory's direct children."""

    def delete(self, key: str) -> None:
        """Delete the file if it exists."""

    def delete_directory(self, directory_key: str) -> None:
        """Delete the directory and its contents if it exists."""


def list_user_ids(files: FileStorage) -> list[UUID]:
    """Return the users who have a directory. Other names, such as `.DS_Store`, are ignored."""
    user_ids = []
    for name in files.list_names(USERS_DIRECTORY_KEY):
        with suppress(ValueError):
            user_ids.append(UUID(name))
    return user_ids


class LocalFileStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory.resolve()

    async def save(self, key: str, content: bytes) -> None:
        path = self.get_path(key)
        temporary_path = path.with_name(f".{uuid4().hex}.partial")
        try:
            await aiofiles.os.makedirs(path.parent, exist_ok=True)
            async with aiofiles.open(temporary_path, "wb") as file:
                await file.write(content)
            await aiofiles.os.replace(temporary_path, path)
        except OSError as error:
            if await aiofiles.os.path.exists(temporary_path):
                await aiofiles.os.remove(temporary_path)
            if error.errno in (errno.ENOSPC, errno.EDQUOT):
                raise StorageFullError from error
            raise

    def get_path(self, key: str) -> Path:
        if any(part in ("", ".", "..") for part in key.split("/")):
            raise ValueError(f"key must be a normalized relative path, got {key!r}")
        return self._root_directory / key

    def list_names(self, directory_key: str) -> Iterator[str]:
        return (path.name for path in self.get_path(directory_key).glob("*"))

    def delete(self, key: str) -> None:
        self.get_path(key).unlink(missing_ok=True)

    def delete_directory(self, directory_key: str) -> None:
        path = self.get_path(directory_key)
        if path.exists():
            shutil.rmtree(path)
