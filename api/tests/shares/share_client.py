from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import httpx
from sqlalchemy import update

from tuvalle.shares.models import LocationShare

STOPPED_VIEW = {
    "state": "stopped",
    "lastLat": None,
    "lastLon": None,
    "lastAt": None,
    "accuracyM": None,
    "batteryLevel": None,
    "expiresAt": None,
}
EXPIRED_VIEW = {**STOPPED_VIEW, "state": "expired"}


@dataclass
class ShareClient:
    client: httpx.Client
    headers: dict
    token: str

    def upload(self, age=timedelta(0), **fields):
        recorded_at = (datetime.now(UTC) - age).isoformat()
        body = {"lat": 68.33, "lon": 27.33, "recordedAt": recorded_at, **fields}
        return self.client.put(f"/shares/{self.token}/position", json=body, headers=self.headers)

    def stop(self):
        return self.client.delete(f"/shares/{self.token}", headers=self.headers)

    def read_view(self):
        return self.client.get(f"/s/{self.token}", headers={"Accept": "application/json"}).json()

    def read_page(self, language="en"):
        return self.client.get(f"/s/{self.token}", headers={"Accept-Language": language})

    def watch(self):
        return self.client.websocket_connect(f"/s/{self.token}/live")


def create_share(client, headers, duration_hours=1, label=None):
    body = {"durationHours": duration_hours, "label": label}
    response = client.post("/shares", json=body, headers=headers)
    return ShareClient(client, headers, response.raise_for_status().json()["token"])


def set_expiry(session, delay):
    session.execute(update(LocationShare).values(expires_at=datetime.now(UTC) + delay))
    session.commit()
