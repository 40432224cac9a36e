"""Photo files in the media directory. Methods that touch the disk block; call them in a thread."""

import os
import shutil
from collections.abc import Iterable
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4


class PhotoStorage:
    def __init__(self, media_directory: Path) -> None:
        self._media_directory = media_directory
        self._temporary_directory = media_directory / "tmp"

    def create_directories(self) -> None:
        self._media_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self._temporary_directory.mkdir(mode=0o700, exist_ok=True)

    def get_photo_path(self, account_id: UUID, photo_id: UUID) -> Path:
        return self._media_directory / str(account_id) / f"{photo_id}.jpg"

    def find_ids_with_file(self, account_id: UUID, photo_ids: Iterable[UUID]) -> set[UUID]:
        return {
            photo_id
            for photo_id in photo_ids
            if self.get_photo_path(account_id, photo_id).is_file()
        }

    def generate_temporary_path(self) -> Path:
        return self._temporary_directory / str(uuid4())

    def move_temporary_file(self, temporary_path: Path, account_id: UUID, photo_id: UUID) -> None:
        """Atomically and durably rename `temporary_path` to the photo's path."""
        photo_path = self.get_photo_path(account_id, photo_id)
        if not photo_path.parent.exists():
            photo_path.parent.mkdir(mode=0o700, exist_ok=True)
            fsync_directory(self._media_directory)
        temporary_path.replace(photo_path)
        fsync_directory(photo_path.parent)

    def delete_photos(self, account_id: UUID, photo_ids: Iterable[UUID]) -> None:
        for photo_id in photo_ids:
            self.get_photo_path(account_id, photo_id).unlink(missing_ok=True)

    def delete_account_directory(self, account_id: UUID) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self._media_directory / str(account_id))

    def delete_temporary_files(self, *, cutoff: datetime) -> None:
        """Delete the files that interrupted uploads left before `cutoff`."""
        for path in self._temporary_directory.iterdir():
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < cutoff.timestamp():
                    path.unlink()


def write_file_durably(path: Path, content: bytes) -> None:
    with path.open("xb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())


def fsync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
