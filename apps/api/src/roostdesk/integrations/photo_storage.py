import os
from pathlib import Path
from uuid import UUID


class PhotoStorage:
    """Keeps one JPEG file per photo id below `directory`."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def get_path(self, photo_id: UUID) -> Path:
        # The prefix keeps each directory small.
        return self._directory / photo_id.hex[:2] / f"{photo_id}.jpg"

    def write_file(self, photo_id: UUID, content: bytes) -> None:
        """Return once `content` is on disk, so that a committed row always has its file."""
        path = self.get_path(photo_id)
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file)

    def delete_file(self, photo_id: UUID) -> None:
        self.get_path(photo_id).unlink(missing_ok=True)
