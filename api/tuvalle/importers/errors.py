class ImportFailedError(Exception):
    """Aborts the whole import. The message names the cause for the maintainer."""


class InvalidRecordError(Exception):
    """Skips one record, because the value of `field` is missing, invalid or ambiguous."""

    def __init__(self, field: str, reason: str) -> None:
        super().__init__(f"field {field!r}: {reason}")
