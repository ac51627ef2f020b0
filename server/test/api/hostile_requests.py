"""Generates requests from openapi.json, by replacing one or two inputs of a valid request."""

import json
from base64 import urlsafe_b64encode
from copy import deepcopy
from functools import reduce
from operator import getitem
from urllib.parse import quote, urlencode

import hypothesis
from hypothesis import strategies as st

from test.api.scenario import build_valid_request, resolve_schema

REQUESTS_PER_INPUT = 5

HOSTILE_STRINGS = [
    "a\x00b",
    "\ud800",
    "",
    " ",
    "\u202e\u200b\ufeff",
    "İßǆﷺ𝔘👩‍👩‍👧",
    "١٢٣٤٥٦٧٨²",
    "%_\\'\";--:*&|!(",
    "a\r\nb",
    "9" * 30,
    "é" * 3000,
]
HOSTILE_INTEGERS = [2**31, 2**63, 10**30, 2**31 - 1, 2**15, -(2**63) - 1, -1, 0]
HOSTILE_DATES = ["0001-01-01", "9999-12-31", "2025-02-30"]
HOSTILE_INSTANTS = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2025-01-01T00:00"]
MISTYPED_VALUES = [None, True, 1e308, float("nan"), [], [[None]], {"\x00": "\ud800"}]
NIL_UUID = "00000000-0000-0000-0000-000000000000"
BOUND_KEYWORDS = ["minimum", "maximum", "exclusiveMinimum", "exclusiveMaximum"]

CURSOR_KEYS = st.sampled_from([*HOSTILE_INSTANTS, *HOSTILE_INTEGERS[:3], "a\x00b"])
FORGED_CURSORS = st.tuples(CURSOR_KEYS, st.just(NIL_UUID)).map(
    lambda keys: urlsafe_b64encode(json.dumps(keys).encode()).decode()
)
ANY_HOSTILE_VALUE = st.sampled_from([*HOSTILE_STRINGS, *HOSTILE_INTEGERS, *MISTYPED_VALUES])


def build_typed_values(name, schema, values):
    """Return a strategy of extreme values that have the type of `schema`."""
    schema = resolve_schema(schema)
    if name == "cursor":
        return FORGED_CURSORS
    if "enum" in schema:
        return st.sampled_from(schema["enum"])
    match schema.get("format") or schema.get("type"):
        case "uuid":
            return st.sampled_from([values["id"], values["game_id"], values["user_id"], NIL_UUID])
        case "date":
            return st.sampled_from(HOSTILE_DATES)
        case "date-time":
            return st.sampled_from(HOSTILE_INSTANTS)
        case "email":
            return st.sampled_from(HOSTILE_STRINGS).map("{}@example.com".format)
        case "boolean":
            return st.booleans()
        case "integer" | "number":
            bounds = [int(schema[keyword]) for keyword in BOUND_KEYWORDS if keyword in schema]
            return st.sampled_from([*HOSTILE_INTEGERS, *bounds])
        case "array":
            return st.lists(build_typed_values(name, schema["items"], values), max_size=3)
        case _:
            longest_string = "é" * schema.get("maxLength", 300)
            return st.sampled_from([*HOSTILE_STRINGS, longest_string]) | st.text(max_size=20)


def list_inputs(operation, valid_inputs):
    """Return the key path within `valid_inputs` and the schema of each parameter and field."""
    inputs = [
        ((location, parameter["name"]), parameter["schema"])
        for location in ("path", "query")
        for parameter in operation.list_parameters(location)
    ]
    for location, media_type in (("json", "application/json"), ("form", "multipart/form-data")):
        if body_schema := operation.get_body_schema(media_type):
            inputs += list_fields((location,), body_schema, valid_inputs[location])
    return inputs


def list_fields(key_path, schema, valid_object):
    for name, field_schema in resolve_schema(schema).get("properties", {}).items():
        yield (*key_path, name), field_schema
        if isinstance(valid_object.get(name), dict):
            yield from list_fields((*key_path, name), field_schema, valid_object[name])


def generate_hostile_requests(operation, values):
    """Return the arguments of `client.request` for each request. The profile seeds the draws."""
    valid_request = build_valid_request(operation, values)
    valid_inputs = {
        "path": {item["name"]: values[item["name"]] for item in operation.list_parameters("path")},
        "query": valid_request["params"],
        "json": valid_request.get("json"),
        "form": valid_request.get("files"),
    }
    replacements = [
        st.tuples(st.just(keys), build_typed_values(keys[-1], schema, values) | ANY_HOSTILE_VALUE)
        for keys, schema in list_inputs(operation, valid_inputs)
    ]
    if not replacements:
        return []
    requests = []

    @hypothesis.settings(
        max_examples=REQUESTS_PER_INPUT * len(replacements),
        suppress_health_check=[hypothesis.HealthCheck.too_slow],
    )
    @hypothesis.given(st.lists(st.one_of(replacements), min_size=1, max_size=2))
    def add_request(drawn_replacements):
        requests.append(encode_request(operation, replace_inputs(valid_inputs, drawn_replacements)))

    add_request()
    return requests


def replace_inputs(valid_inputs, replacements):
    inputs = deepcopy(valid_inputs)
    # Nested fields come first, because their parent may be replaced too.
    for (*parent_keys, name), value in sorted(replacements, key=lambda item: -len(item[0])):
        reduce(getitem, parent_keys, inputs)[name] = value
    return inputs


def encode_request(operation, inputs):
    """Encode by hand, because the HTTP client refuses lone surrogates and NaN."""
    # An empty segment would name another route.
    segments = {
        name: quote(encode_text(value), safe="") or "-" for name, value in inputs["path"].items()
    }
    query = urlencode(inputs["query"], doseq=True, errors="surrogatepass")
    request = {"method": operation.method, "url": f"{operation.path.format(**segments)}?{query}"}
    if inputs["form"]:
        request["files"] = {
            name: ("upload", encode_text(value))
            if name in {"file", "photo"}
            else (None, encode_text(value))
            for name, value in inputs["form"].items()
        }
    elif inputs["json"] is not None:
        request["content"] = json.dumps(inputs["json"])
        request["headers"] = {"content-type": "application/json"}
    return request


def encode_text(value):
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")
