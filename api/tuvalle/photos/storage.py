"""Photo files. Each user's are in one directory, which is deleted with the account."""

import shutil
from pathlib import Path
from uuid import UUID

from tuvalle.settings import Settings


def get_photo_directory(settings: Settings) -> Path:
    return settings.media_directory / "photos"


def delete_user_files(settings: Settings, user_id: UUID) -> None:
    directory = get_photo_directory(settings) / str(user_id)
    if directory.exists():
        shutil.rmtree(directory)
