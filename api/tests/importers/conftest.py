import pytest
from typer.testing import CliRunner

from tuvalle.cli import cli


@pytest.fixture
def run_import(database_url):
    """Runs `tuvalle import` with the given arguments against the test database."""

    def run(*arguments):
        return CliRunner().invoke(
            cli,
            ["import", *map(str, arguments)],
            env={"DATABASE_URL": database_url},
            catch_exceptions=False,
        )

    return run
