"""Lists, reviews, photos and reports."""

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    pass
