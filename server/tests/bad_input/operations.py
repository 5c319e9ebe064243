import pytest

from gremio.openapi import build_openapi_document

DOCUMENT = build_openapi_document()

OPERATIONS = [
    operation | {"method": method.upper(), "path": path}
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
]


def get_json_body_schema(operation):
    content = operation.get("requestBody", {}).get("content", {}).get("application/json")
    return content and DOCUMENT["components"]["schemas"][content["schema"]["$ref"].split("/")[-1]]


def for_each_operation(predicate):
    operations = [operation for operation in OPERATIONS if predicate(operation)]
    return pytest.mark.parametrize("operation", operations, ids=lambda value: value["operationId"])


def has_input(operation):
    return "parameters" in operation or "requestBody" in operation
