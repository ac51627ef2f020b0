"""Runs the production commands as child processes on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from secrets import token_hex
from typing import IO

import httpx2
from pydantic import SecretStr

from dev.settings import DevSettings
from vitrine.core.settings import ServerSettings

START_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1

# Production commands refuse the development key.
PROCESS_SECRET_KEY = token_hex(32)


def create_process_settings(database_url: str, media_directory: Path) -> ServerSettings:
    return DevSettings(
        database_url=database_url,
        media_directory=media_directory,
        secret_key=SecretStr(PROCESS_SECRET_KEY),
    )


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def wait_until(is_done: Callable[[], bool], timeout_seconds: float = START_TIMEOUT_SECONDS) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not is_done():
        if time.monotonic() > deadline:
            raise TimeoutError(f"the condition is still false after {timeout_seconds} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)


def is_url_ready(url: str) -> bool:
    try:
        return httpx2.get(url, trust_env=False).is_success
    except httpx2.TransportError:
        return False


def build_environment(settings: ServerSettings) -> dict[str, str]:
    """Return the variables that give a child process the database and key of `settings`."""
    return os.environ | {
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "SMTP_HOST": settings.smtp_host,
        "MAIL_SENDER": settings.mail_sender,
    }


def start_command(
    arguments: list[str], environment: dict[str, str], output: IO[bytes] | int = subprocess.DEVNULL
) -> subprocess.Popen[bytes]:
    command = [sys.executable, "-m", "vitrine", *arguments]
    return subprocess.Popen(command, env=environment, stdout=output)


@contextmanager
def run_api(
    environment: dict[str, str], *arguments: str
) -> Iterator[tuple[str, subprocess.Popen[bytes]]]:
    """Run `python -m vitrine serve` with `arguments`, and yield its URL and its process."""
    port = find_free_port()
    base_url = f"http://127.0.0.1:{port}"
    with start_command(["serve", "--port", str(port), *arguments], environment) as process:
        try:
            wait_until(lambda: process.poll() is not None or is_url_ready(f"{base_url}/ready"))
            if process.returncode is not None:
                raise RuntimeError(f"the API exited with code {process.returncode}")
            yield base_url, process
        finally:
            process.terminate()
