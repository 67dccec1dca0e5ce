"""Schemathesis sends valid and invalid requests, generated from the OpenAPI document."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from dev.adapters import build_development_adapters
from sayso.app import API_PREFIX, build_routes
from tests.support.apple_server import run_apple_server
from tests.support.catalog import load_entries
from tests.support.populated_account import populate_account

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "15"))
CHECKS = [not_a_server_error, status_code_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_dict(build_routes().openapi())
operations = [result.ok() for result in schema.get_all_operations()]


@pytest.fixture
def token(runtime, create_account):
    runtime.adapters = build_development_adapters(runtime.settings)
    load_entries(runtime, {"title": "Dune"}, {"category": "place", "title": "Ramiro"})
    account = create_account(display_name="Sam", is_premium=True)
    populate_account(account, create_account(display_name="Priya"))
    with run_apple_server(runtime):
        yield account.token


@pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.label)
def test_responses_match_the_document(operation, api_url, token):
    @settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    @given(
        operation.as_strategy(GenerationMode.POSITIVE)
        | operation.as_strategy(GenerationMode.NEGATIVE)
    )
    def check_case(case):
        case.call_and_validate(
            base_url=api_url.removesuffix(API_PREFIX),
            headers={"Authorization": f"Bearer {token}"},
            checks=CHECKS,
            timeout=60,
        )

    check_case()
