"""Requests that Schemathesis generates from the OpenAPI file, valid and invalid ones."""

import asyncio

import hypothesis
import schemathesis
from schemathesis import GenerationMode

from tests.bad_input.operations import DOCUMENT, for_each_operation, has_input

EXAMPLE_COUNT = 20

SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)


@for_each_operation(has_input)
async def test_generated_request_is_no_server_error(
    server_url, operation, valid_values, get_headers
):
    api_operation = SCHEMA[operation["path"]][operation["method"]]
    # Existing ids, so that valid requests get past the 404.
    path_parameters = {
        parameter["name"]: valid_values[parameter["name"]]
        for parameter in operation.get("parameters", [])
        if parameter["in"] == "path"
    }
    cases = api_operation.as_strategy(
        GenerationMode.POSITIVE, path_parameters=path_parameters or None
    )
    invalid_cases = api_operation.as_strategy(GenerationMode.NEGATIVE)

    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT, suppress_health_check=list(hypothesis.HealthCheck)
    )
    @hypothesis.given(cases | invalid_cases)
    def check_case(case):
        response = case.call(base_url=server_url, headers=get_headers(operation))
        assert response.status_code < 500

    # Hypothesis is synchronous, and this event loop runs the server.
    await asyncio.to_thread(check_case)
