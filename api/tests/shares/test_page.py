from dataclasses import replace

import pytest


@pytest.fixture
def viewer_directory(settings, tmp_path):
    settings.web_directory = tmp_path
    directory = tmp_path / "viewer"
    directory.mkdir()
    (directory / "main.js").write_text("// viewer")
    return directory


def test_page_shows_the_position_without_a_build_of_the_viewer(share):
    share.upload(recordedAt="2020-02-01T14:00:00+02:00")

    page = share.read_page().text

    assert "<p>68.33000, 27.33000</p>" in page
    assert "<p>2020-02-01 12:00 UTC</p>" in page
    assert "<script" not in page


@pytest.mark.parametrize(
    ("language", "expected_heading"),
    [
        ("fi-FI,fi;q=0.9,en;q=0.8", "Jakaminen on päättynyt"),
        ("de, sv;q=0.5", "Delningen har avslutats"),
        ("de", "Sharing ended"),
    ],
)
def test_page_uses_the_language_of_the_browser(share, language, expected_heading):
    share.stop()

    assert f"<h1>{expected_heading}</h1>" in share.read_page(language).text


def test_page_is_not_cached_indexed_or_named_in_a_referer(share):
    headers = share.read_page().headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["X-Robots-Tag"] == "noindex, nofollow"
    assert headers["Referrer-Policy"] == "strict-origin"


def test_label_is_not_shown_to_viewers(share):
    share.upload()

    assert "Mum" not in share.read_page().text
    assert "Mum" not in str(share.read_view())


@pytest.mark.parametrize("token", ["a" * 22, "short", "%00"])
def test_unknown_token_looks_like_a_stopped_share(share, token):
    share.stop()

    unknown_page = replace(share, token=token).read_page()

    assert (unknown_page.status_code, unknown_page.text) == (200, share.read_page().text)


@pytest.mark.usefixtures("viewer_directory")
def test_page_loads_the_viewer_from_the_web_directory(client, share):
    assert 'src="/viewer/main.js"' in share.read_page().text
    assert client.get("/viewer/main.js").text == "// viewer"


def test_file_outside_the_viewer_directory_is_not_served(client, viewer_directory):
    (viewer_directory.parent / "outside.txt").write_text("outside")

    assert client.get("/viewer/..%2Foutside.txt").status_code == 404
