"""Two production API processes on one database: shared rate limits, proxies and shutdown."""

import json

import httpx2
import pytest

from dev.processes import (
    build_environment,
    create_process_settings,
    is_url_ready,
    run_api,
    wait_until,
)

ADDRESS_LIMIT = 4
CREDENTIALS = {"email": "nobody@example.com", "password": "ocarina of time"}

# `settings` empties the database after each test.
pytestmark = pytest.mark.usefixtures("settings")


@pytest.fixture(scope="module")
def environment(database_url, tmp_path_factory):
    settings = create_process_settings(database_url, tmp_path_factory.mktemp("media"))
    limits = {"AUTH_REQUESTS_PER_ADDRESS_PER_HOUR": str(ADDRESS_LIMIT), "BCRYPT_COST": "4"}
    return build_environment(settings) | limits


@pytest.fixture(scope="module")
def direct_url(environment):
    with run_api(environment) as (base_url, _):
        yield base_url


@pytest.fixture(scope="module")
def proxied_url(environment):
    with run_api(environment, "--trusted-proxy", "127.0.0.1") as (base_url, _):
        yield base_url


def post_sign_in(base_url, **options):
    url = f"{base_url}/auth/sign-in"
    return httpx2.post(url, trust_env=False, timeout=None, **options).status_code


def sign_in_from(base_url, forwarded_for=None):
    headers = {"x-forwarded-for": forwarded_for} if forwarded_for else {}
    return post_sign_in(base_url, json=CREDENTIALS, headers=headers)


def test_processes_share_one_rate_limit(direct_url, proxied_url):
    statuses = [sign_in_from(base_url) for base_url in [direct_url, proxied_url] * 3]

    assert statuses == [401] * ADDRESS_LIMIT + [429, 429]


def test_forwarded_header_is_ignored_without_a_trusted_proxy(direct_url):
    statuses = [sign_in_from(direct_url, f"192.0.2.{index}") for index in range(ADDRESS_LIMIT + 1)]

    assert statuses[-1] == 429


def test_address_forged_before_the_one_that_the_proxy_appends_is_ignored(proxied_url):
    statuses = [
        sign_in_from(proxied_url, f"192.0.2.{index}, 203.0.113.7")
        for index in range(ADDRESS_LIMIT + 1)
    ]

    assert statuses[-1] == 429


def test_clients_behind_a_trusted_proxy_have_separate_limits(proxied_url):
    statuses = [sign_in_from(proxied_url, f"192.0.2.{index}") for index in range(ADDRESS_LIMIT + 1)]

    assert 429 not in statuses


def test_sigterm_lets_a_request_in_progress_finish(environment):
    body = json.dumps(CREDENTIALS).encode()
    with run_api(environment) as (base_url, process):

        def send_body_across_sigterm():
            yield body[:1]
            # Once a later request is answered, the server has read the start of this one.
            wait_until(lambda: is_url_ready(f"{base_url}/ready"))
            process.terminate()
            wait_until(lambda: not is_url_ready(f"{base_url}/health"))
            yield body[1:]

        status = post_sign_in(
            base_url,
            content=send_body_across_sigterm(),
            headers={"content-type": "application/json"},
        )

    assert status == 401
