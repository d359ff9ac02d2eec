"""Runs `tuvalle serve` on loopback, for tests and benchmarks of the real server process."""

import os
import socket
import subprocess
import sys
import tempfile
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx
from tenacity import retry, stop_after_delay, wait_fixed

TUVALLE_COMMAND = str(Path(sys.executable).parent / "tuvalle")
JWT_SECRET = "loopback-secret-that-protects-nothing"


@dataclass(frozen=True)
class RunningServer:
    url: str
    process: subprocess.Popen[bytes]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@retry(stop=stop_after_delay(90), wait=wait_fixed(0.2), reraise=True)
def wait_until_healthy(url: str) -> None:
    httpx.get(f"{url}/health").raise_for_status()


@contextmanager
def run_server(
    database_url: str,
    worker_count: int = 1,
    environment: Mapping[str, str] | None = None,
    log_path: Path = Path(os.devnull),
) -> Iterator[RunningServer]:
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    with tempfile.TemporaryDirectory() as media_directory, log_path.open("w") as log_file:
        settings = {
            "DATABASE_URL": database_url,
            "JWT_SECRET": JWT_SECRET,
            "PUBLIC_URL": url,
            "MEDIA_DIRECTORY": media_directory,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_FROM": "no-reply@tuvalle.example",
        }
        process = subprocess.Popen(
            [TUVALLE_COMMAND, "serve", f"--port={port}", f"--workers={worker_count}"],
            env={**os.environ, **settings, **(environment or {})},
            stdout=log_file,
        )
        try:
            wait_until_healthy(url)
            yield RunningServer(url, process)
        finally:
            process.terminate()
            process.wait()
