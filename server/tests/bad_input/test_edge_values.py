"""Puts each edge value into each parameter and field of an otherwise valid request."""

import json
from urllib.parse import quote

import pytest

from gremio.app import MAX_BODY_BYTES
from tests.bad_input.operations import for_each_operation, get_json_body_schema

EDGE_TEXTS = [
    "",
    "a\0b",
    "\ud800",
    "x" * 5000,
    "'; -- %_\\ <b>{{",
    "😀\u202e\r\n",
    "0001-01-01",
    "9999-12-31",
    "9999-12-31T23:59:59-23:59",
    "-1",
    "9" * 30,
]
EDGE_JSON_VALUES = [*EDGE_TEXTS, None, True, -1, 10**30, float("nan"), [], ["\ud800"], {"\0": 1}]
JSON_CONTENT_TYPE = {"Content-Type": "application/json"}


def build_url(operation, values):
    def encode_value(name):
        return quote(str(values[name]), safe="", errors="surrogatepass")

    path, query = operation["path"], []
    for parameter in operation.get("parameters", []):
        name = parameter["name"]
        if parameter["in"] == "path":
            path = path.replace(f"{{{name}}}", encode_value(name))
        elif parameter["in"] == "query" and name in values:
            query.append(f"{name}={encode_value(name)}")
    return f"{path}?{'&'.join(query)}"


def build_valid_body(operation, valid_values):
    schema = get_json_body_schema(operation)
    return schema and {name: valid_values[name] for name in schema.get("required", [])}


@pytest.fixture
def send_request(client, operation, valid_values, get_headers):
    def send_request(*, parameters=None, content=None):
        return client.request(
            operation["method"],
            build_url(operation, valid_values | (parameters or {})),
            content=content or json.dumps(build_valid_body(operation, valid_values)),
            headers=get_headers(operation) | JSON_CONTENT_TYPE,
        )

    return send_request


@for_each_operation(lambda operation: "parameters" in operation)
async def test_edge_value_in_a_parameter_is_no_server_error(send_request, operation):
    for parameter in operation["parameters"]:
        for text in EDGE_TEXTS:
            response = await send_request(parameters={parameter["name"]: text})

            assert response.status_code < 500, (parameter["name"], text)


@for_each_operation(get_json_body_schema)
async def test_edge_value_in_a_field_is_no_server_error(send_request, operation, valid_values):
    for name in get_json_body_schema(operation)["properties"]:
        for index, value in enumerate(EDGE_JSON_VALUES):
            # A new address each time, or every registration after the first would be a duplicate.
            email = {"email": f"{name}{index}@example.org"}
            body = build_valid_body(operation, valid_values | email) | {name: value}

            response = await send_request(content=json.dumps(body))

            assert response.status_code < 500, (name, value)


@for_each_operation(get_json_body_schema)
async def test_malformed_body_is_refused_with_an_error_code(send_request):
    for content in [b"{", b"\xff\xfe\xfd", b"[]", b"[" * 20_000, b"9" * 10_000]:
        response = await send_request(content=content)

        assert response.json()["code"] in ("validation_failed", "bad_request"), content[:10]


@for_each_operation(get_json_body_schema)
async def test_oversized_body_is_refused(send_request):
    response = await send_request(content=b" " * (MAX_BODY_BYTES + 1))

    assert response.status_code == 413


async def test_oversized_body_without_a_declared_length_is_refused(client):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * MAX_BODY_BYTES

    response = await client.post(
        "/auth/login", content=generate_chunks(), headers=JSON_CONTENT_TYPE
    )

    assert response.status_code == 413
