from uuid import uuid4

KUOPIO_BBOX = [27.5, 62.8, 27.9, 63.0]


def post_area(client, account, **fields):
    defaults = {
        "id": str(uuid4()),
        "name": "Kuopio",
        "bbox": KUOPIO_BBOX,
        "minZoom": 6,
        "maxZoom": 14,
        "sizeBytes": 200_000_000,
    }
    return client.post("/offline-areas", json=defaults | fields, headers=account.headers)


def list_areas(client, account):
    return client.get("/offline-areas", headers=account.headers).json()["items"]
