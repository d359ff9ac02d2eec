import pytest

from tests.support.records import insert_place, insert_route
from tuvalle.web.map_style import build_map_style


@pytest.fixture
def settings(settings, tmp_path):
    (tmp_path / "map/_expo").mkdir(parents=True)
    (tmp_path / "map/index.html").write_text("<head><title>Tuvalle</title></head>")
    (tmp_path / "map/_expo/index-abc.js").write_text("start()")
    (tmp_path / "outside.txt").write_text("not part of the build")
    return settings.model_copy(update={"web_directory": tmp_path})


@pytest.mark.parametrize("path", ["/", "/app/search", "/app/directions/1"])
def test_screen_address_serves_the_page(client, path):
    assert "<title>Tuvalle</title>" in client.get(path).text


def test_place_link_carries_its_name_for_previews(client, session):
    place = insert_place(session, name="Pilpan laavu", municipality_name="Kuopio")

    page = client.get(f"/p/{place.id}").text

    assert '<meta property="og:title" content="Pilpan laavu, Kuopio – Tuvalle">' in page


def test_route_link_carries_its_name(client, session):
    route = insert_route(session, name="Karhunkierros")

    assert "<title>Karhunkierros – Tuvalle</title>" in client.get(f"/r/{route.id}").text


def test_markup_in_a_name_stays_text(client, session):
    place = insert_place(session, name='"><b>Laavu')

    assert "<title>&quot;&gt;&lt;b&gt;Laavu" in client.get(f"/p/{place.id}").text


def test_link_to_an_unknown_place_opens_the_page_with_404(client):
    response = client.get("/p/404")

    assert (response.status_code, "<title>" in response.text) == (404, True)


def test_built_file_is_immutable(client):
    assert "immutable" in client.get("/_expo/index-abc.js").headers["Cache-Control"]


def test_file_outside_the_build_is_not_served(client):
    assert client.get("/_expo/%2e%2e/%2e%2e/outside.txt").status_code == 404


def test_missing_build_names_the_setting(client, settings):
    (settings.web_directory / "map/index.html").unlink()

    assert "WEB_DIRECTORY" in client.get("/").json()["message"]


def test_mapbox_style_has_the_token_and_the_attribution():
    source = build_map_style("pk.abc")["sources"]["mapbox"]

    assert source["tiles"][0].endswith("?access_token=pk.abc")
    assert "© Mapbox" in source["attribution"]
