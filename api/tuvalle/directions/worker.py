"""Plans in a child process: SciPy's search holds the GIL and would stall every other request."""

import asyncio
import gc
import multiprocessing
import os
import signal
import threading
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from functools import cache
from http import HTTPStatus

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from tuvalle.coordinates import Position
from tuvalle.database import create_database_engine
from tuvalle.directions.schemas import Refusal
from tuvalle.directions.service import DirectionsPlanner
from tuvalle.errors import ApiError

MAX_PENDING_COUNT = 32
# Map requests get the processor first.
NICENESS = 5

planner = DirectionsPlanner()


def initialize_process() -> None:
    os.nice(NICENESS)
    # Garbage collections then skip the imported modules, which would pause a request.
    gc.freeze()
    # Ctrl-C reaches the whole process group, and the server ends this process itself.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    threading.Thread(target=exit_with_parent, daemon=True).start()


def exit_with_parent() -> None:
    """A killed server cannot shut its executor down."""
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)


@cache
def get_engine(database_url: str) -> Engine:
    return create_database_engine(database_url)


def plan_as_json(database_url: str, origin: Position, destination: Position) -> bytes | Refusal:
    with Session(get_engine(database_url)) as session:
        result = planner.plan_trip(session, origin, destination)
    return result if isinstance(result, Refusal) else result.model_dump_json(by_alias=True).encode()


class DirectionsWorker:
    """The server's handle on the process, which starts with the first request."""

    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.executor: ProcessPoolExecutor | None = None
        self.pending_count = 0

    async def plan_trip(self, origin: Position, destination: Position) -> bytes | Refusal:
        if self.pending_count >= MAX_PENDING_COUNT:
            raise build_unavailable_error(f"{MAX_PENDING_COUNT} directions requests are waiting")
        if self.executor is None:
            context = multiprocessing.get_context("spawn")
            self.executor = ProcessPoolExecutor(1, context, initialize_process)
        executor = self.executor
        self.pending_count += 1
        try:
            future = executor.submit(plan_as_json, self.database_url, origin, destination)
            return await asyncio.wrap_future(future)
        except BrokenProcessPool:
            if self.executor is executor:
                self.stop()
            raise build_unavailable_error("The directions process ended unexpectedly") from None
        finally:
            self.pending_count -= 1

    def stop(self) -> None:
        if self.executor is not None:
            self.executor.shutdown(cancel_futures=True)
            self.executor = None


def build_unavailable_error(message: str) -> ApiError:
    return ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "unavailable", message, {"Retry-After": "2"})
