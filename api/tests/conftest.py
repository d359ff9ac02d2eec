import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text
from sqlalchemy.orm import Session

from dev.databases import create_migrated_database
from tests.support.accounts import sign_in
from tests.support.mailer import RecordingMailer
from tests.support.records import insert_place
from tuvalle.app import create_app
from tuvalle.database import Base, create_database_engine
from tuvalle.settings import Settings

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, max_examples=50, database=None
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="session")
def migrated_engine(migrated_database_url):
    engine = create_database_engine(migrated_database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(migrated_engine):
    """The test database. Tests commit for real, and their rows are deleted afterwards.

    A table that `tuvalle migrate` fills opts out with `info={"is_seeded": True}`.
    """
    yield migrated_engine
    tables = [table for table in Base.metadata.sorted_tables if not table.info.get("is_seeded")]
    with migrated_engine.begin() as connection:
        connection.execute(text("; ".join(f"DELETE FROM {table.name}" for table in tables[::-1])))


@pytest.fixture
def database_url(engine, migrated_database_url):
    return migrated_database_url


@pytest.fixture
def session(engine):
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        jwt_secret="test-secret-of-at-least-32-characters",
        public_url="https://tuvalle.example",
        media_directory=tmp_path / "media",
        smtp_host="127.0.0.1",
        smtp_from="Tuvalle <no-reply@tuvalle.example>",
    )


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def client(settings, mailer):
    with TestClient(create_app(settings, mailer)) as client:
        yield client


@pytest.fixture
def account(client):
    return sign_in(client)


@pytest.fixture
def place(session):
    return insert_place(session)
