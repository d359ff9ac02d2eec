"""Reads LIPAS, the national registry of sports and outdoor facilities, through its API v2."""

from collections.abc import Callable, Iterator, Sequence
from typing import Any

from pydantic import ValidationError
from rich.progress import Progress

from tuvalle.importers.download import Downloader
from tuvalle.importers.errors import InvalidRecordError
from tuvalle.importers.lipas import places, routes
from tuvalle.importers.lipas.scanning import ListScan
from tuvalle.importers.lipas.schemas import IMPORTED_STATUSES, LocationOfInterest, Site
from tuvalle.importers.records import ProviderRecord, SkippedRecord, SourceNotice, SourceRecord
from tuvalle.places.enums import Source
from tuvalle.search.municipalities import load_municipality_names

PROVIDER = ProviderRecord(
    "lipas", Source.REGISTRY, "Liikuntapaikat: Lipas.fi, Lupa- ja valvontavirasto, CC BY 4.0"
)
DEFAULT_BASE_URL = "https://api.lipas.fi/v2"

ItemConverter = Callable[[dict[str, Any]], Sequence[SourceRecord]]


class LipasSource:
    def __init__(self, downloader: Downloader, base_url: str) -> None:
        self.downloader = downloader
        self.base_url = base_url.rstrip("/")
        self.municipality_names = load_municipality_names()
        self.seen_ids: set[str] = set()

    def read_records(self, progress: Progress) -> Iterator[SourceRecord]:
        # One list per type code, because all of them together exceed the result window.
        for type_code in (*places.SITE_CATEGORIES, *routes.ROUTE_TYPES):
            url, filters = f"{self.base_url}/sports-sites", {"type-codes": str(type_code)}
            scan = ListScan(self.downloader, url, filters, "lipas-id")
            yield from self.read_scan(scan, self.convert_site, progress)
        filters = {"types": ",".join(places.LOI_TYPES)}
        scan = ListScan(self.downloader, f"{self.base_url}/lois", filters, "id")
        yield from self.read_scan(scan, convert_location, progress)

    def read_scan(
        self, scan: ListScan, convert_item: ItemConverter, progress: Progress
    ) -> Iterator[SourceRecord]:
        for item in scan.read_items(progress):
            source_id = str(item.get(scan.id_key))
            if source_id in self.seen_ids:
                continue
            self.seen_ids.add(source_id)
            try:
                yield from convert_item(item)
            except InvalidRecordError as error:
                yield SkippedRecord(f"id {source_id}", str(error), source_id)
            except ValidationError as error:
                first_error = error.errors()[0]
                field = ".".join(str(part) for part in first_error["loc"])
                reason = str(InvalidRecordError(field, first_error["msg"]))
                yield SkippedRecord(f"id {source_id}", reason, source_id)
        if not scan.is_complete:
            yield SourceNotice(
                f"the scan of {scan.label} saw {len(scan.counted_ids):,} of {scan.total_count:,} "
                "records, so nothing was retired",
                prevents_retirement=True,
            )

    def convert_site(self, item: dict[str, Any]) -> Sequence[SourceRecord]:
        site = Site.model_validate(item)
        location = f"id {site.lipas_id}"
        municipality_name = self.municipality_names.get(site.city_code or 0)
        if site.status not in IMPORTED_STATUSES:
            return [SkippedRecord(location, f"status {site.status!r} is not imported")]
        if site.type_code in routes.ROUTE_TYPES:
            return routes.convert_route_site(site, municipality_name)
        if site.type_code not in places.SITE_CATEGORIES:
            return [SkippedRecord(location, f"type code {site.type_code} is not imported")]
        category = places.classify_site(site)
        if category is None:
            expected_category = places.SITE_CATEGORIES[site.type_code]
            return [SkippedRecord(location, f"type {site.type_code}, but not {expected_category}")]
        return [places.convert_place_site(site, category, municipality_name)]


def convert_location(item: dict[str, Any]) -> Sequence[SourceRecord]:
    location = LocationOfInterest.model_validate(item)
    if location.status not in IMPORTED_STATUSES or location.loi_type not in places.LOI_TYPES:
        reason = f"{location.loi_type!r} with status {location.status!r} is not imported"
        return [SkippedRecord(f"id {location.id}", reason)]
    return [places.convert_location_of_interest(location)]
