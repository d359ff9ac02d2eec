"""Drives every operation of the OpenAPI document with invalid and extreme input."""

import json
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from tests.support.accounts import sign_in
from tests.support.records import insert_place, insert_route
from tuvalle.app import create_api

DOCUMENT = create_api().openapi()
OPERATIONS = [
    pytest.param(method, path, operation, id=operation["operationId"])
    for path, methods in DOCUMENT["paths"].items()
    for method, operation in methods.items()
]
EXTREME_VALUES = st.sampled_from(
    [
        *(None, True, [], {}, [[0]], [None] * 4),
        *(0, -1, 2**31, 2**63, -(10**30), 1e308, 1e-320, float("nan"), float("inf")),
        *("", " ", "\0", "\ud800", "%", "\\", "'; --", "🔥" * 40, "x" * 3000, "\r\n", "²"),
        *("0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00", "2027-01-01T00:00:00"),
        *("90,180", "0,0", "-90,-180", "-180,-90,180,90", "1e999,0", "19,59.3,31.7,70.2"),
    ]
)
PLAUSIBLE_TEXTS = ["laavu", "62.9,27.7", "27.6,62.8,27.8,63", "123456", "hiker@example.com"]
FORMATTED_TEXTS = {"uuid": st.uuids().map(str), "date-time": st.just("2027-01-01T00:00:00Z")}


def build_plausible_values(schema, texts):
    """Values that usually pass `schema`, so that a request reaches the code behind it."""
    if "$ref" in schema:
        name = schema["$ref"].rsplit("/", 1)[1]
        return build_plausible_values(DOCUMENT["components"]["schemas"][name], texts)
    if "anyOf" in schema:
        return st.one_of(build_plausible_values(option, texts) for option in schema["anyOf"])
    if "enum" in schema:
        return st.sampled_from(schema["enum"])
    match schema.get("type"):
        case "object":
            fields = schema.get("properties", {}).items()
            return st.fixed_dictionaries(
                {name: build_plausible_values(field, texts) for name, field in fields}
            )
        case "array":
            items = st.lists(build_plausible_values(schema.get("items", {}), texts), max_size=4)
            return items | st.just([27.6, 62.8, 27.8, 63])
        case "integer" | "number":
            return st.sampled_from([schema.get("minimum", 1), schema.get("maximum", 14)]).map(int)
        case "boolean":
            return st.booleans()
        case "string":
            return FORMATTED_TEXTS.get(schema.get("format"), st.sampled_from(texts))
    return st.none()


def encode_url_value(value):
    return quote(str(value), safe="", errors="surrogatepass")


def draw_request(data, path, operation, texts):
    """Return the address and the JSON body of a plausible request with one extreme value."""
    sections = {"path": {}, "query": {}, "header": {}, "body": {}}
    for parameter in operation.get("parameters", []):
        if parameter["required"] or data.draw(st.integers(0, 5)) == 0:
            values = build_plausible_values(parameter["schema"], texts)
            sections[parameter["in"]][parameter["name"]] = data.draw(values)
    body_content = operation.get("requestBody", {}).get("content", {}).get("application/json")
    if body_content:
        sections["body"] = data.draw(build_plausible_values(body_content["schema"], texts)) or {}

    targets = [
        (parameter["in"], parameter["name"]) for parameter in operation.get("parameters", [])
    ]
    targets += [("body", name) for name in sections["body"]]
    if targets:
        section, name = data.draw(st.sampled_from(targets))
        sections[section][name] = data.draw(EXTREME_VALUES)

    url = path.format_map(
        {name: encode_url_value(value) for name, value in sections["path"].items()}
    )
    query = "&".join(
        f"{name}={encode_url_value(value)}" for name, value in sections["query"].items()
    )
    return f"{url}?{query}", json.dumps(sections["body"])


@pytest.mark.parametrize(("method", "path", "operation"), OPERATIONS)
def test_operation_never_fails_with_500(client, session, method, path, operation):
    headers = {**sign_in(client).headers, "Content-Type": "application/json"}
    record_ids = [str(insert_place(session).id), str(insert_route(session).id)]

    @hypothesis_settings(max_examples=60, suppress_health_check=list(HealthCheck))
    @given(st.data())
    def check_request(data):
        url, body = draw_request(data, path, operation, record_ids + PLAUSIBLE_TEXTS)
        # The test client raises the server's exception where a user would get a 500.
        assert client.request(method, url, content=body, headers=headers).status_code != 500

    check_request()
