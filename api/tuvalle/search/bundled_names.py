from sqlalchemy import Connection


def load_bundled_names(connection: Connection) -> None:
    """Load the place names that ship with the package."""
