"""Sends valid and invalid requests generated from the OpenAPI document to a running server."""

import asyncio

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.specs.openapi import checks

from seaward.catalog import load_beaches
from seaward.main import create_api

EXAMPLE_COUNT = 20
OPERATIONS = [
    result.ok() for result in schemathesis.openapi.from_dict(create_api().openapi()).get_all_operations()
]
CONFORMANCE_CHECKS = [
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


def build_case_strategy(operation):
    strategies = [operation.as_strategy()]
    # Generated beach ids would never get past the catalog lookup.
    beach_ids = st.sampled_from(list(load_beaches()))
    if "{beach_id}" in operation.path:
        strategies.append(
            beach_ids.flatmap(lambda id_: operation.as_strategy(path_parameters={"beach_id": id_}))
        )
    if operation.path == "/beach-summaries":
        strategies.append(beach_ids.flatmap(lambda id_: operation.as_strategy(query={"beachIds": [id_]})))
    if operation.body or operation.query:
        strategies.append(operation.as_strategy(generation_mode=GenerationMode.NEGATIVE))
    return st.one_of(strategies)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_replies_match_the_document_and_are_never_server_errors(server_url, member_headers, operation):
    @hypothesis.settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(hypothesis.HealthCheck))
    @hypothesis.given(build_case_strategy(operation))
    def check_operation(case):
        response = case.call(server_url, headers=member_headers)

        assert response.status_code < 500
        case.validate_response(response, checks=CONFORMANCE_CHECKS)

    # Schemathesis blocks, and the server runs on this test's event loop.
    await asyncio.to_thread(check_operation)
