from fastapi.testclient import TestClient
from sqlalchemy import make_url

from tuvalle.app import create_app


def test_unexpected_error_has_a_code(settings, mailer):
    app = create_app(settings, mailer)
    app.get("/failure")(lambda: 1 / 0)

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert (response.status_code, response.json()["code"]) == (500, "internal_server_error")


def test_database_outage_answers_503(settings, mailer, database_url):
    absent_url = make_url(database_url).set(database="tuvalle_absent")
    settings.database_url = absent_url.render_as_string(hide_password=False)

    response = TestClient(create_app(settings, mailer)).get("/places")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
