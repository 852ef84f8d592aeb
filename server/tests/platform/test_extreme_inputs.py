"""No request makes the API return 500. The test client raises whatever a route raises."""

import json
import re
from urllib.parse import quote

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from evencall.bootstrap.application import declare_api
from tests.support.group_routes import GROUP_ROUTES
from tests.support.populated_group import create_populated_group

EXTREME_VALUES = [
    "",
    "a\x00b",
    "\ud800",
    "x" * 5000,
    "0001-01-01",
    "2000-01-01",
    "2099-12-31",
    "9999-12-31",
    "2000-01",
    "2099-12",
    -1,
    2099,
    2**63,
    None,
]


def generate_variants(value):
    """Yield copies of a JSON value in which one leaf is replaced by an extreme value."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield from ({**value, key: variant} for variant in generate_variants(item))
    elif isinstance(value, list):
        yield from ([variant] for variant in generate_variants(value[0]))
    elif value is not None:
        yield from EXTREME_VALUES


def encode_url_part(value):
    return quote(str(value), safe="", errors="surrogatepass")


def generate_extreme_requests(route, ids):
    request = route.build_request(ids)
    for name in re.findall(r"\{(\w+)\}", route.path):
        for value in EXTREME_VALUES:
            yield route.build_request(ids | {name: encode_url_part(value)})
    for query in generate_variants(request["params"]):
        pairs = "&".join(f"{name}={encode_url_part(value)}" for name, value in query.items())
        yield request | {"url": f"{request['url']}?{pairs}", "params": None}
    for body in generate_variants(request["json"]):
        headers = {"Content-Type": "application/json"}
        yield request | {"json": None, "content": json.dumps(body), "headers": headers}


def test_extreme_value_in_any_field_never_returns_500(owner):
    _, ids = create_populated_group(owner)

    statuses = {
        owner.send(**request).status_code
        for route in GROUP_ROUTES
        for request in generate_extreme_requests(route, ids)
    }

    assert max(statuses) < 500


def test_body_generated_from_openapi_schema_never_returns_500(owner):
    _, ids = create_populated_group(owner)
    document = declare_api().openapi()

    def build_request_strategy(route):
        operation = document["paths"]["/groups/{group_id}" + route.path][route.method.lower()]
        schema = operation["requestBody"]["content"]["application/json"]["schema"]
        bodies = from_schema(inline_references(schema, document))
        return bodies.map(lambda body: route.build_request(ids) | {"json": body})

    @settings(max_examples=200, suppress_health_check=list(HealthCheck))
    @given(st.one_of([build_request_strategy(route) for route in GROUP_ROUTES if route.body]))
    def check_status(request):
        assert owner.send(**request).status_code < 500

    check_status()


def inline_references(schema, document):
    if isinstance(schema, list):
        return [inline_references(item, document) for item in schema]
    if not isinstance(schema, dict):
        return schema
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return inline_references(document["components"]["schemas"][name], document)
    return {key: inline_references(item, document) for key, item in schema.items()}
