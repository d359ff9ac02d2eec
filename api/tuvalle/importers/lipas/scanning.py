"""Pages through one LIPAS list, whose order may change between two requests."""

from collections.abc import Iterator
from typing import Any

from pydantic import ValidationError
from rich.progress import Progress

from tuvalle.importers.download import Downloader
from tuvalle.importers.errors import ImportFailedError
from tuvalle.importers.lipas.schemas import IMPORTED_STATUSES, Page

PAGE_SIZE = 100
# Beyond this the registry's search index silently returns empty pages.
MAX_PAGES = 600
MAX_PASSES = 3


class ListScan:
    """A scan is complete when it has seen as many distinct ids as the list says that it has."""

    def __init__(
        self, downloader: Downloader, url: str, filters: dict[str, str], id_key: str
    ) -> None:
        self.downloader = downloader
        self.url = url
        self.filters = filters
        self.id_key = id_key
        self.label = " ".join(f"{name}={value}" for name, value in filters.items())
        self.total_count = 0
        self.counted_ids: set[str] = set()

    @property
    def is_complete(self) -> bool:
        return len(self.counted_ids) >= self.total_count

    def read_items(self, progress: Progress) -> Iterator[dict[str, Any]]:
        """Yield every item of every pass, so an id may come more than once."""
        task_id = progress.add_task(self.label, total=None)
        for _ in range(MAX_PASSES):
            for page in self.read_pages():
                self.count_items(page)
                progress.update(task_id, completed=len(self.counted_ids), total=self.total_count)
                yield from page.items
            if self.is_complete:
                break
        progress.remove_task(task_id)

    def read_pages(self) -> Iterator[Page]:
        for page_number in range(1, MAX_PAGES + 1):
            page = self.fetch_page(page_number)
            yield page
            if page_number >= page.pagination.total_pages:
                return
        raise ImportFailedError(f"{self.url} has more than {MAX_PAGES} pages for {self.label}")

    def fetch_page(self, page_number: int) -> Page:
        # Without `statuses` the registry also returns planned and demolished sites.
        parameters: dict[str, str | int] = {
            **self.filters,
            "statuses": ",".join(IMPORTED_STATUSES),
            "page": page_number,
            "page-size": PAGE_SIZE,
        }
        page_label = f"page {page_number} of {self.url} for {self.label}"
        try:
            page = Page.model_validate(self.downloader.fetch_json(self.url, parameters))
        except ValidationError as error:
            raise ImportFailedError(f"{page_label} has no valid items and pagination") from error
        if not page.items and page_number < page.pagination.total_pages:
            raise ImportFailedError(f"{page_label} is empty, but it is not the last page")
        return page

    def count_items(self, page: Page) -> None:
        # After a deletion, the deleted id could make up the count for one that was never seen.
        if page.pagination.total_items != self.total_count:
            self.total_count = page.pagination.total_items
            self.counted_ids.clear()
        self.counted_ids.update(str(item.get(self.id_key)) for item in page.items)
