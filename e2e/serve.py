"""Serves the development API on E2E_PORT and the preview's build on the next port.

The data is the sample in a temporary database, or whatever E2E_DATABASE_URL holds.
"""

import os
import signal
import sys
from contextlib import nullcontext
from functools import partial
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import uvicorn

from dev.databases import create_sample_database
from dev.server import REPOSITORY_DIRECTORY, create_development_app

HOST = "127.0.0.1"


class QuietFileHandler(SimpleHTTPRequestHandler):
    def log_message(self, *_arguments: object) -> None:
        """Keep requests out of the test output."""


def serve_test_environment() -> None:
    port = int(os.environ["E2E_PORT"])
    # uvicorn raises SIGTERM again after its shutdown; exiting by exception drops the database.
    signal.signal(signal.SIGTERM, lambda *_arguments: sys.exit())
    file_handler = partial(QuietFileHandler, directory=str(REPOSITORY_DIRECTORY / "dev/dist"))
    file_server = ThreadingHTTPServer((HOST, port + 1), file_handler)
    Thread(target=file_server.serve_forever, daemon=True).start()

    existing_url = os.environ.get("E2E_DATABASE_URL")
    with nullcontext(existing_url) if existing_url else create_sample_database() as database_url:
        os.environ.update(DATABASE_URL=database_url, PUBLIC_URL=f"http://{HOST}:{port}")
        (REPOSITORY_DIRECTORY / "build").mkdir(exist_ok=True)
        (REPOSITORY_DIRECTORY / "build/e2e-database-url").write_text(database_url)
        uvicorn.run(create_development_app(), host=HOST, port=port, log_level="warning")


if __name__ == "__main__":
    serve_test_environment()
