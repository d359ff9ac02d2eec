import pytest
from sqlalchemy import make_url
from typer.testing import CliRunner

from dev.databases import SERVER_URL, create_empty_database
from tuvalle.cli import cli

SERVE_ENVIRONMENT = {
    "DATABASE_URL": SERVER_URL,
    "JWT_SECRET": "a-secret-of-at-least-32-characters",
    "PUBLIC_URL": "https://tuvalle.example",
    "MEDIA_DIRECTORY": "media",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_FROM": "no-reply@tuvalle.example",
}


def run_failing_command(command, **environment):
    result = CliRunner().invoke(cli, command, env=SERVE_ENVIRONMENT | environment)
    assert result.exit_code == 1
    return result.stderr


@pytest.mark.parametrize("secret", ["", "short"])
def test_serve_refuses_a_missing_or_short_secret(secret):
    assert "JWT_SECRET" in run_failing_command("serve", JWT_SECRET=secret)


def test_serve_refuses_a_database_that_is_not_migrated():
    with create_empty_database() as database_url:
        assert "tuvalle migrate" in run_failing_command("serve", DATABASE_URL=database_url)


def test_missing_database_gets_one_line():
    url = make_url(SERVER_URL).set(database="tuvalle_absent").render_as_string(hide_password=False)

    (line,) = run_failing_command("migrate", DATABASE_URL=url).splitlines()

    assert "create the database" in line
