import json

import httpx

from dev.processes import run_server

SECRETS = ["hiker@example.com", "654321", "AbCdEfGhIjKlMnOpQrStUv", "62.91234", "a.bearer.token"]


def test_log_is_json_without_tokens_codes_addresses_or_positions(database_url, tmp_path):
    email, code, share_token, latitude, bearer_token = SECRETS
    log_path = tmp_path / "server.log"
    with (
        run_server(database_url, log_path=log_path) as server,
        httpx.Client(base_url=server.url) as client,
    ):
        client.post("/auth/sessions", json={"email": email, "code": code})
        client.get(f"/s/{share_token}")
        client.get(f"/places?near={latitude},27.7")
        client.get("/me", headers={"Authorization": f"Bearer {bearer_token}"})

    log = log_path.read_text()
    routes = [json.loads(line)["route"] for line in log.splitlines() if line.startswith("{")]
    assert routes[-4:] == ["/auth/sessions", "/s/{token}", "/places", "/me"]
    assert [secret for secret in SECRETS if secret in log] == []
