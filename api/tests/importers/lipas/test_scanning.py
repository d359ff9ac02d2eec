import pytest

from tests.importers.lipas.registry import BASE_URL, build_site
from tests.importers.support import list_visible


@pytest.fixture
def import_lipas(run_import, registry):
    registry.sites = [build_site(lipas_id) for lipas_id in range(1, 151)]
    return lambda: run_import("lipas", "--base-url", BASE_URL)


def repeat_first_site_on_page_two(body):
    """What an edit during the scan does: one site comes twice, and another never."""
    if body["pagination"]["current-page"] == 2:
        body["items"][0] = build_site(1)


def test_follows_the_paging(import_lipas):
    assert "Places: 150 added" in import_lipas().output


def test_always_sends_statuses(import_lipas, registry):
    import_lipas()

    assert {request.url.params["statuses"] for request in registry.requests} == {
        "active,out-of-service-temporarily"
    }


def test_complete_scan_retires_an_absent_site(import_lipas, registry):
    import_lipas()
    registry.sites.pop()

    assert "0 added, 0 changed, 1 retired" in import_lipas().output


def test_scans_again_when_a_site_was_missed(import_lipas, registry):
    def disturb_first_pass(body):
        if body["pagination"]["current-page"] == 2:
            repeat_first_site_on_page_two(body)
            registry.alter_page = lambda body: None

    registry.alter_page = disturb_first_pass

    assert "Places: 150 added" in import_lipas().output


def test_incomplete_scan_retires_nothing(import_lipas, registry, engine):
    import_lipas()
    registry.alter_page = repeat_first_site_on_page_two

    assert "saw 149 of 150 records, so nothing was retired" in import_lipas().output
    assert len(list_visible(engine)) == 150


def test_deletion_during_the_scan_retires_no_site_that_still_exists(import_lipas, registry):
    def delete_first_site(body):
        if body["items"] and len(registry.sites) == 150:
            del registry.sites[0]

    import_lipas()
    registry.alter_page = delete_first_site

    assert "0 retired, 150 unchanged" in import_lipas().output


@pytest.mark.parametrize(
    ("damage", "expected_error"),
    [({"pagination": None}, "has no valid items and pagination"), ({"items": []}, "is empty")],
)
def test_failed_page_leaves_the_map_as_it_was(
    import_lipas, registry, engine, damage, expected_error
):
    import_lipas()
    registry.sites.append(build_site(999, type_code=206))
    registry.alter_page = lambda body: body.update(damage if len(body["items"]) == 100 else {})

    result = import_lipas()

    assert result.exit_code == 1
    assert f"page 1 of {BASE_URL}/sports-sites for type-codes=301 {expected_error}" in result.output
    assert len(list_visible(engine)) == 150


def test_invalid_site_is_reported_and_keeps_its_stored_version(import_lipas, registry, engine):
    import_lipas()
    registry.sites[4]["location"] = {}

    assert "id 5: field 'location.geometries.features'" in import_lipas().output
    assert "5" in list_visible(engine)
