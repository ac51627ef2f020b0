import pytest

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
async def test_association_is_absent_until_it_is_configured(anonymous_client, path):
    assert (await anonymous_client.get(path)).status_code == 404


async def test_apple_association_covers_only_shared_links(anonymous_client, settings):
    settings.apple_team_id = "ABCDE12345"

    details = (await anonymous_client.get(APPLE_PATH)).json()["applinks"]["details"]

    assert details == [{"appIDs": ["ABCDE12345.app.vitrine"], "components": [{"/": "/shared/*"}]}]


async def test_android_association_names_the_signing_certificate(anonymous_client, settings):
    settings.android_certificate_fingerprints = ["14:6D:E9"]

    [statement] = (await anonymous_client.get(ANDROID_PATH)).json()

    assert statement["target"]["sha256_cert_fingerprints"] == ["14:6D:E9"]
