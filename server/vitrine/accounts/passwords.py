"""Password hashing with bcrypt, off the event loop."""

import asyncio
from base64 import b64encode
from hashlib import sha256
from unicodedata import normalize

import bcrypt


async def hash_password(password: str, cost: int) -> str:
    salt = bcrypt.gensalt(cost)
    return (await asyncio.to_thread(bcrypt.hashpw, _digest_password(password), salt)).decode()


async def verify_password(password: str, password_hash: str | None, cost: int) -> bool:
    """Without `password_hash`, return False after the same work, so timing reveals nothing."""
    if password_hash is None:
        await hash_password(password, cost)
        return False
    digest = _digest_password(password)
    return await asyncio.to_thread(bcrypt.checkpw, digest, password_hash.encode())


def _digest_password(password: str) -> bytes:
    """Fit any password in bcrypt's 72 bytes. Keyboards differ in how they compose accents."""
    return b64encode(sha256(normalize("NFKC", password).encode()).digest())
