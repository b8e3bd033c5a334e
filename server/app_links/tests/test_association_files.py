import pytest

ANDROID_PATH = "/.well-known/assetlinks.json"
IOS_PATH = "/.well-known/apple-app-site-association"


def test_android_file_names_the_package_and_its_certificates(client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AA:BB", "CC:DD"]

    [statement] = client.get(ANDROID_PATH).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.pinfolio",
        "sha256_cert_fingerprints": ["AA:BB", "CC:DD"],
    }


def test_ios_file_gives_the_app_magic_links_and_share_links(client, settings):
    settings.APPLE_TEAM_ID = "ABCDE12345"

    [details] = client.get(IOS_PATH).json()["applinks"]["details"]

    assert details == {
        "appIDs": ["ABCDE12345.app.pinfolio"],
        "components": [{"/": "/magic/*"}, {"/": "/share/*"}],
    }


@pytest.mark.parametrize("file_path", [ANDROID_PATH, IOS_PATH])
def test_file_is_absent_until_it_is_configured(client, settings, file_path):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = []
    settings.APPLE_TEAM_ID = ""

    response = client.get(file_path)

    assert response.status_code == 404
