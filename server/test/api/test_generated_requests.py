"""Sends every operation requests generated from openapi.json, and checks the responses by it."""

from functools import cache

import pytest
from jsonschema import Draft202012Validator, ValidationError, validators
from pydantic_core import SchemaValidator, core_schema

from test.api.hostile_requests import generate_hostile_requests
from test.api.scenario import OPENAPI, OPERATIONS, build_valid_request, create_owned_rows
from test.builders.accounts import create_password_user
from vitrine.models.accounts import Role


@cache
def compile_pattern(pattern):
    """Use pydantic's engine, because `re` lacks the Unicode classes that JSON Schema allows."""
    return SchemaValidator(core_schema.str_schema(pattern=pattern))


def check_pattern(validator, pattern, instance, schema):
    if isinstance(instance, str) and not compile_pattern(pattern).isinstance_python(instance):
        yield ValidationError(f"{instance!r} does not match {pattern!r}")


ResponseValidator = validators.extend(Draft202012Validator, {"pattern": check_pattern})


@cache
def get_response_validator(operation_id, status_code):
    """Return None for a success that has no JSON body."""
    responses = OPERATIONS[operation_id].definition["responses"]
    if status_code >= 400 and str(status_code) not in responses:
        schema = {"$ref": "#/components/schemas/ErrorResponse"}
    elif content := responses[str(status_code)].get("content", {}).get("application/json"):
        schema = content["schema"]
    else:
        return None
    return ResponseValidator(
        schema | {"components": OPENAPI["components"]},
        format_checker=Draft202012Validator.FORMAT_CHECKER,
    )


def check_response(operation_id, response):
    assert response.status_code < 500, response.text
    if validator := get_response_validator(operation_id, response.status_code):
        validator.validate(response.json())


async def check_operation(operation_id, client, values):
    operation = OPERATIONS[operation_id]
    hostile_requests = generate_hostile_requests(operation, values)
    # The valid request comes last, because it may delete the rows.
    for request in [*hostile_requests, build_valid_request(operation, values)]:
        try:
            check_response(operation_id, await client.request(**request))
        except Exception as error:
            error.add_note(f"Request: {request!a:.1000}")
            raise


async def create_caller(session, sign_in):
    """Return a client and its rows. It is a moderator's, so no operation stops at the role."""
    user = await create_password_user(session, role=Role.MODERATOR)
    client = await sign_in(user)
    return client, await create_owned_rows(session, user, client, sign_in)


def list_operation_ids(method):
    return [name for name, operation in OPERATIONS.items() if operation.method == method]


# A test covers many operations because each test's engine compiles its SQL statements again.
async def test_every_read_gets_a_documented_response(session, sign_in):
    client, values = await create_caller(session, sign_in)

    for operation_id in list_operation_ids("GET"):
        await check_operation(operation_id, client, values)


@pytest.mark.parametrize("method", ["POST", "PUT", "PATCH", "DELETE"])
async def test_every_write_gets_a_documented_response(session, sign_in, method):
    for operation_id in list_operation_ids(method):
        await check_operation(operation_id, *await create_caller(session, sign_in))
