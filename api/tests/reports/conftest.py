from tests.support.content_fixtures import account, place  # noqa: F401
