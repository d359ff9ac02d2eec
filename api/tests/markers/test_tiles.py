import numpy as np
import pytest
from fastapi.testclient import TestClient
from hypothesis import given
from hypothesis import strategies as st

from tests.support.records import insert_place, insert_route
from tuvalle.app import create_app
from tuvalle.markers.encoding import MARKER_DTYPE, encode_tiles


def list_hashes(client):
    return [tile["hash"] for tile in client.get("/dataset").json()["tiles"]]


def download_only_tile(client, **options):
    (tile_hash,) = list_hashes(client)
    return client.get(f"/markers/tiles/{tile_hash}", **options)


def read_kind_counts(response):
    return np.frombuffer(response.content[:60], "<u4").tolist()


def test_tile_holds_position_kind_and_flags(client, session):
    place = insert_place(
        session,
        category="kota",
        lat=62.9,
        lon=27.7,
        firewood=True,
        overnight=False,
        temporarily_closed=True,
        keys_info="At the kiosk",
        access_type="reservation",
    )

    body = download_only_tile(client).content

    # The same tile as in app/src/domain/markers/tile.test.ts.
    assert list(body) == [
        *[0, 0, 0, 0, 1, 0, 0, 0, *[0] * 52],
        *place.id.to_bytes(4, "little"),
        *[162, 178, 1, 0],
        *[23, 6, 0, 0],
        *[1, 2, 15, 0],
    ]


def test_route_has_one_marker_of_its_type(client, session):
    insert_route(session, type="bike")

    assert read_kind_counts(download_only_tile(client)) == [0] * 14 + [1]


@pytest.mark.parametrize("columns", [{"category": "parking"}, {"hidden": True}])
def test_place_off_the_map_has_no_marker(client, session, columns):
    insert_place(session, **columns)

    assert list_hashes(client) == []


def test_tile_is_precompressed_and_immutable(client, session):
    insert_place(session)

    headers = download_only_tile(client).headers

    assert headers["Content-Encoding"] == "gzip"
    assert headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_tile_is_plain_for_a_client_without_gzip(client, session):
    insert_place(session)

    response = download_only_tile(client, headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers
    assert len(response.content) == 76


def test_change_leaves_other_tiles_alone(client, session):
    insert_place(session, lat=68.9)
    southern_place = insert_place(session, lat=60.2)
    northern_hash, southern_hash = list_hashes(client)

    southern_place.firewood = True
    session.commit()

    assert list_hashes(client)[0] == northern_hash
    assert client.get(f"/markers/tiles/{southern_hash}").status_code == 404


def test_another_worker_serves_the_announced_tile(client, session, settings, mailer):
    insert_place(session)
    (tile_hash,) = list_hashes(client)

    with TestClient(create_app(settings, mailer)) as other_worker:
        assert other_worker.get(f"/markers/tiles/{tile_hash}").status_code == 200


def test_malformed_hash_is_refused(client):
    response = client.get("/markers/tiles/%00")

    assert response.status_code == 422
    assert response.json()["message"].startswith("hash:")


marker_rows = st.lists(
    st.tuples(
        st.integers(1, 2**31 - 1),
        st.integers(0, 14),
        st.integers(0, 2**20 - 1),
        st.floats(-85, 85) | st.floats(62, 63),
        st.floats(-180, 180) | st.floats(27, 28),
    ),
    unique_by=lambda row: row[0],
)


@given(marker_rows)
def test_row_order_does_not_change_the_tiles(rows):
    markers = np.array(rows, MARKER_DTYPE)

    assert encode_tiles(markers) == encode_tiles(markers[::-1])
