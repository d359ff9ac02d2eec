"""The transaction that makes an import atomic, and the provider's row."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, Engine, select, text

from tuvalle.importers.errors import ImportFailedError
from tuvalle.importers.records import ProviderRecord
from tuvalle.places.models import Provider

# Holds the places that are added by hand. An import under this name would retire them.
MAINTAINER_PROVIDER_NAME = "maintainer"


@contextmanager
def begin_import(
    engine: Engine, provider: ProviderRecord, is_dry_run: bool
) -> Iterator[Connection]:
    """Commit when the block ends, unless it raises or `is_dry_run`. Imports run one at a time."""
    if provider.name == MAINTAINER_PROVIDER_NAME:
        raise ImportFailedError(f"provider {provider.name!r} is reserved for places added by hand")
    with engine.connect() as connection:
        connection.execute(text("SELECT pg_advisory_xact_lock(hashtext('tuvalle.import'))"))
        # The correction triggers ignore this transaction's updates.
        connection.execute(text("SET LOCAL tuvalle.is_importing = 'on'"))
        connection.execute(text("SET LOCAL work_mem = '64MB'"))
        refuse_mixing_with_sample_data(connection, provider)
        save_provider(connection, provider)
        yield connection
        if not is_dry_run:
            connection.commit()


def refuse_mixing_with_sample_data(connection: Connection, provider: ProviderRecord) -> None:
    if connection.scalar(select(Provider.name).where(Provider.is_sample != provider.is_sample)):
        stored_kind = "real" if provider.is_sample else "sample"
        raise ImportFailedError(
            f"database {connection.engine.url.database!r} holds {stored_kind} data, and invented "
            "places must never mix with real ones. To get an empty database, run `createdb NAME`, "
            "point DATABASE_URL at it and run `tuvalle migrate`"
        )


def save_provider(connection: Connection, provider: ProviderRecord) -> None:
    """Insert or update the provider. `imported_at` is a date to users: it advances once a day."""
    connection.execute(
        text("""
            INSERT INTO providers AS stored (name, source, credit, is_sample)
            VALUES (:name, :source, :credit, :is_sample)
            ON CONFLICT (name) DO UPDATE
            SET source = excluded.source,
                credit = coalesce(excluded.credit, stored.credit),
                imported_at = now()
            WHERE stored.source <> excluded.source
                OR stored.credit IS DISTINCT FROM coalesce(excluded.credit, stored.credit)
                OR stored.imported_at < current_date
        """),
        vars(provider),
    )
