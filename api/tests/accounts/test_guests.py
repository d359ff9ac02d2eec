import pytest

ID = "00000000-0000-4000-8000-000000000000"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", "/auth/sessions/current"),
        ("DELETE", "/auth/sessions/current"),
        ("GET", "/me"),
        ("PATCH", "/me"),
        ("DELETE", "/me"),
        ("GET", "/lists"),
        ("POST", "/lists"),
        ("GET", f"/lists/{ID}"),
        ("PATCH", f"/lists/{ID}"),
        ("DELETE", f"/lists/{ID}"),
        ("PUT", f"/lists/{ID}/items/place/1"),
        ("DELETE", f"/lists/{ID}/items/place/1"),
        ("GET", "/places/1/review"),
        ("PUT", "/places/1/review"),
        ("DELETE", "/places/1/review"),
        ("DELETE", f"/photos/{ID}"),
        ("GET", "/offline-areas"),
        ("POST", "/offline-areas"),
        ("GET", "/offline-areas/preview"),
        ("GET", f"/offline-areas/{ID}/content"),
        ("PATCH", f"/offline-areas/{ID}"),
        ("DELETE", f"/offline-areas/{ID}"),
        ("GET", "/shares"),
        ("POST", "/shares"),
    ],
)
def test_guest_is_refused(client, method, path):
    response = client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")
