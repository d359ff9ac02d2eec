"""Photo files. Each user's are in one directory, which is deleted with the account."""

import os
import shutil
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from tuvalle.settings import Settings


class PhotoVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


def get_photo_directory(settings: Settings) -> Path:
    return settings.media_directory / "photos"


def build_storage_key(user_id: UUID, photo_id: UUID) -> str:
    return f"{user_id}/{photo_id}"


def get_file_path(settings: Settings, storage_key: str, variant: PhotoVariant) -> Path:
    return get_photo_directory(settings) / f"{storage_key}-{variant}.jpg"


def write_files(settings: Settings, storage_key: str, jpegs: dict[PhotoVariant, bytes]) -> None:
    for variant, jpeg in jpegs.items():
        path = get_file_path(settings, storage_key, variant)
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            file.write(jpeg)
            # The phone deletes its copy once the upload is acknowledged.
            file.flush()
            os.fsync(file.fileno())


def delete_files(settings: Settings, storage_key: str) -> None:
    for variant in PhotoVariant:
        get_file_path(settings, storage_key, variant).unlink(missing_ok=True)


def delete_user_files(settings: Settings, user_id: UUID) -> None:
    directory = get_photo_directory(settings) / str(user_id)
    if directory.exists():
        shutil.rmtree(directory)
