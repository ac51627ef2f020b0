"""The wheel is unpacked outside the checkout and run from there."""

import subprocess
import sys
from pathlib import Path
from zipfile import ZipFile

import httpx2
import pytest

from dev.processes import build_environment, create_process_settings, is_url_ready, run_api

SERVER_DIRECTORY = Path(__file__).parents[1]


@pytest.fixture(scope="module")
def install_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("wheel")
    command = [sys.executable, "-m", "build", "--wheel", "--no-isolation", "--outdir", directory]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True, capture_output=True)
    ZipFile(next(directory.glob("*.whl"))).extractall(directory / "site-packages")
    return directory / "site-packages"


@pytest.fixture
def environment(settings, install_directory, monkeypatch):
    monkeypatch.chdir(install_directory)
    return build_environment(
        create_process_settings(settings.database_url, settings.media_directory)
    )


def test_wheel_holds_only_the_product_package(install_directory):
    names = {path.name for path in install_directory.iterdir() if path.suffix != ".dist-info"}

    assert names == {"vitrine"}


def test_wheel_finds_its_migrations(environment):
    command = [sys.executable, "-m", "vitrine", "migrate"]

    result = subprocess.run(command, env=environment, capture_output=True, text=True)

    assert result.stdout == "The database is up to date.\n", result.stderr


def test_wheel_serves_pages_from_its_templates(environment):
    with run_api(environment) as (base_url, _):
        assert is_url_ready(f"{base_url}/open/order/00000000-0000-0000-0000-000000000000")


def test_wheel_has_no_route_of_a_stand_in(environment):
    paths = ["/dev/identity/authorize", "/dev/mail", "/dev/payments/pay_1"]

    with run_api(environment) as (base_url, _):
        codes = {httpx2.get(base_url + path).json()["code"] for path in paths}

    assert codes == {"not_found"}
