"""A MapLibre style over the files in basemap/, for working without a Mapbox token."""

from typing import Any

from tuvalle.web.map_style import MapStyle

WATER_COLOR = "#A9D3EA"
SHORE_COLOR = "#86B9D6"
# The smallest population that is labelled from each zoom level on.
TOWN_LEVELS = ((5, 100_000), (6.5, 20_000), (8, 0))


def build_town_layer(min_zoom: float, min_population: int) -> dict[str, Any]:
    return {
        "id": f"base-towns-{min_population}",
        "type": "symbol",
        "source": "base-towns",
        "minzoom": min_zoom,
        "filter": [">=", ["get", "population"], min_population],
        "layout": {
            "text-field": ["get", "name"],
            "text-font": ["DMSans-Medium", "sans-serif"],
            "text-size": 14 if min_population >= 20_000 else 12,
        },
        "paint": {"text-color": "#52646A", "text-halo-color": "#F4F7EE", "text-halo-width": 1.2},
    }


def build_local_map_style(basemap_url: str) -> MapStyle:
    sources = {
        f"base-{name}": {"type": "geojson", "data": f"{basemap_url}/{name}.geojson"}
        for name in ("land", "lakes", "towns")
    }
    sources["base-land"]["attribution"] = "© OpenStreetMap, Natural Earth, GeoNames"
    shore_width = ["interpolate", ["linear"], ["zoom"], 5, 0.2, 12, 1.2]
    shore_paint = {"line-color": SHORE_COLOR, "line-width": shore_width}
    land_paint = {"fill-color": ["case", ["get", "isFinland"], "#D8E6C8", "#EEF0E5"]}
    layers = [
        {"id": "base-sea", "type": "background", "paint": {"background-color": WATER_COLOR}},
        {"id": "base-land", "type": "fill", "source": "base-land", "paint": land_paint},
        {"id": "base-coast", "type": "line", "source": "base-land", "paint": shore_paint},
        {
            "id": "base-lakes",
            "type": "fill",
            "source": "base-lakes",
            "paint": {"fill-color": WATER_COLOR},
        },
        {"id": "base-shores", "type": "line", "source": "base-lakes", "paint": shore_paint},
        *(build_town_layer(*level) for level in reversed(TOWN_LEVELS)),
    ]
    return {"version": 8, "sources": sources, "layers": layers}
