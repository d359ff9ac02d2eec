"""The MapLibre style of the web map and the share viewer."""

from typing import Any
from urllib.parse import urlencode

MapStyle = dict[str, Any]

TILE_URL = "https://api.mapbox.com/styles/v1/mapbox/outdoors-v12/tiles/512/{z}/{x}/{y}@2x"
ATTRIBUTION = (
    '<a href="https://www.mapbox.com/about/maps">© Mapbox</a> '
    '<a href="https://www.openstreetmap.org/copyright">© OpenStreetMap</a> '
    '<a href="https://apps.mapbox.com/feedback/"><strong>Improve this map</strong></a>'
)
BACKGROUND_LAYER = {
    "id": "background",
    "type": "background",
    "paint": {"background-color": "#D8E6C8"},
}


def build_map_style(mapbox_token: str | None) -> MapStyle:
    """Return Mapbox Outdoors as raster tiles, or a plain background without `mapbox_token`."""
    if mapbox_token is None:
        return {"version": 8, "sources": {}, "layers": [BACKGROUND_LAYER]}
    source = {
        "type": "raster",
        "tiles": [f"{TILE_URL}?{urlencode({'access_token': mapbox_token})}"],
        "tileSize": 512,
        "attribution": ATTRIBUTION,
    }
    return {
        "version": 8,
        "sources": {"mapbox": source},
        "layers": [BACKGROUND_LAYER, {"id": "mapbox", "type": "raster", "source": "mapbox"}],
    }
