"""The files in MEDIA_DIRECTORY."""

from collections.abc import AsyncIterator
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os

from gremio.media.errors import MediaFileNotFoundError

CHUNK_BYTES = 256 * 1024


async def write_file(path: Path, content: bytes) -> None:
    """Write atomically, so that a concurrent download never reads a partial file."""
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(content)
    await aiofiles.os.replace(temporary_path, path)


async def get_file_size(path: Path) -> int:
    try:
        return await aiofiles.os.path.getsize(path)
    except FileNotFoundError:
        raise MediaFileNotFoundError from None


async def read_chunks(path: Path) -> AsyncIterator[bytes]:
    async with aiofiles.open(path, "rb") as file:
        while chunk := await file.read(CHUNK_BYTES):
            yield chunk
