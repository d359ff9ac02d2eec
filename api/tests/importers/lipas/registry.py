"""A stand-in for the LIPAS list endpoints, and builders of its records."""

import math

import httpx

BASE_URL = "http://lipas.test/v2"


def build_geometries(*geometries):
    features = [
        {"type": "Feature", "id": f"f{index}", "geometry": geometry}
        for index, geometry in enumerate(geometries)
    ]
    return {"type": "FeatureCollection", "features": features}


def build_line(start_lat):
    return {
        "type": "LineString",
        "coordinates": [[25, start_lat, 80], [25, start_lat + 0.01, -9999]],
    }


POINT = {"type": "Point", "coordinates": [24.49, 60.3]}


def build_site(lipas_id=1, type_code=301, geometries=(POINT,), **fields):
    return {
        "lipas-id": lipas_id,
        "name": "Niittylahden laavu",
        "type": {"type-code": type_code},
        "status": "active",
        "location": {"city": {"city-code": 927}, "geometries": build_geometries(*geometries)},
        **fields,
    }


def build_location(loi_type, **fields):
    return {
        "id": "6f1c0c1e-0000-4000-8000-000000000001",
        "status": "active",
        "loi-type": loi_type,
        "geometries": build_geometries(POINT),
        **fields,
    }


class Registry:
    def __init__(self):
        self.sites = []
        self.locations = []
        self.requests = []
        # Called with each response body, which it may change.
        self.alter_page = lambda body: None

    def list_items(self, request):
        if request.url.path.endswith("/lois"):
            return self.locations
        type_code = int(request.url.params["type-codes"])
        return [site for site in self.sites if site["type"]["type-code"] == type_code]

    def respond(self, request):
        self.requests.append(request)
        items = self.list_items(request)
        page, page_size = int(request.url.params["page"]), int(request.url.params["page-size"])
        body = {
            "items": items[(page - 1) * page_size : page * page_size],
            "pagination": {
                "current-page": page,
                "page-size": page_size,
                "total-items": len(items),
                "total-pages": math.ceil(len(items) / page_size),
            },
        }
        self.alter_page(body)
        return httpx.Response(200, json=body)
