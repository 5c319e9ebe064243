"""Argon2id hashing that leaves the event loop, and most of its core, to other requests."""

import asyncio
import os
import sys
import unicodedata
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

# A request that waits longer for its turn gets a 503.
HASHING_TIMEOUT_SECONDS = 10
_THREAD_NICENESS = 5

ResultT = TypeVar("ResultT")

# OWASP's parameters: 19 MiB, two iterations, one lane.
_hasher = PasswordHash([Argon2Hasher(memory_cost=19 * 1024, time_cost=2, parallelism=1)])


def _lower_thread_priority() -> None:
    # Only on Linux does niceness belong to the thread and not to the whole process.
    if sys.platform == "linux":
        os.nice(_THREAD_NICENESS)


# One thread bounds the CPU time and the memory that a burst of logins can take.
_executor = ThreadPoolExecutor(1, "password-hashing", initializer=_lower_thread_priority)


async def hash_password(password: str) -> str:
    return await _run_in_executor(lambda: _hasher.hash(_normalize_password(password)))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Without a `password_hash` it takes as long, so the duration does not reveal accounts."""
    if password_hash is None:
        await hash_password(password)
        return False
    return await _run_in_executor(
        lambda: _hasher.verify(_normalize_password(password), password_hash)
    )


def _normalize_password(password: str) -> str:
    # Keyboards differ in whether "ü" is one code point or two.
    return unicodedata.normalize("NFC", password)


async def _run_in_executor(function: Callable[[], ResultT]) -> ResultT:
    async with asyncio.timeout(HASHING_TIMEOUT_SECONDS):
        return await asyncio.get_running_loop().run_in_executor(_executor, function)
