"""The dataset version and the marker tiles."""

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    pass
