"""The server installed outside the checkout, from a wheel and from a git address."""

import shutil
import subprocess
import sys
from pathlib import Path

import httpx
import pytest

from dev.databases import create_empty_database
from dev.processes import run_server

API_DIRECTORY = Path(__file__).parent.parent
PIP_OPTIONS = ["--quiet", "--no-deps", "--no-build-isolation", "--no-index"]


def run_pip(command, *arguments):
    subprocess.run([sys.executable, "-m", "pip", command, *PIP_OPTIONS, *arguments], check=True)


def build_wheel(directory):
    run_pip("wheel", "--wheel-dir", directory, API_DIRECTORY)
    return next(directory.glob("*.whl"))


def build_git_address(directory):
    shutil.copytree(API_DIRECTORY / "tuvalle", directory / "api/tuvalle")
    shutil.copy(API_DIRECTORY / "pyproject.toml", directory / "api")
    identity = ["-c", "user.name=test", "-c", "user.email=test@example.com"]
    for arguments in (["init"], ["add", "."], [*identity, "commit", "-m", "test"]):
        subprocess.run(["git", *arguments], cwd=directory, check=True, capture_output=True)
    return f"git+{directory.as_uri()}#subdirectory=api"


@pytest.mark.parametrize("build_requirement", [build_wheel, build_git_address])
def test_installed_package_migrates_imports_and_serves(build_requirement, tmp_path, monkeypatch):
    run_pip("install", "--target", tmp_path / "site", build_requirement(tmp_path / "source"))
    (tmp_path / "places.csv").write_text(
        "id,name,category,lat,lon\n1,Pilpan laavu,lean_to,62.9,27.7\n"
    )
    (tmp_path / "map").mkdir()
    (tmp_path / "map/index.html").write_text("<title>Tuvalle</title>")
    monkeypatch.chdir(tmp_path)
    # PYTHONPATH comes before the editable install, so the commands run the installed copy.
    monkeypatch.setenv("PYTHONPATH", str(tmp_path / "site"))
    monkeypatch.setenv("WEB_DIRECTORY", str(tmp_path))

    with create_empty_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)
        for command in ("migrate", "import file places.csv --source owner --provider test"):
            subprocess.run(["site/bin/tuvalle", *command.split()], check=True)
        with run_server(database_url) as server:
            page = httpx.get(f"{server.url}/p/1").text

    assert "<title>Pilpan laavu" in page
