from io import BytesIO

import pytest
from PIL import ExifTags, Image

from test.builders.media import build_image_file, upload_photo


async def upload_and_download(client, content, url_field="url"):
    response = await client.post("/media", files={"file": content})
    return Image.open(BytesIO((await client.get(response.json()[url_field])).content))


async def test_upload_removes_gps_data(client):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"

    image = await upload_and_download(client, build_image_file(exif=exif))

    assert dict(image.getexif()) == {}


async def test_upload_applies_exif_rotation(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = await upload_and_download(client, build_image_file((64, 48), exif=exif))

    assert image.size == (48, 64)


async def test_thumbnail_keeps_proportions(client):
    image = await upload_and_download(client, build_image_file((2000, 1000)), "thumbnailUrl")

    assert image.size == (480, 240)


@pytest.mark.parametrize("content", [b"", b"%PDF-1.7", build_image_file((900, 900))[:700]])
async def test_corrupt_or_non_image_upload_is_refused(client, content):
    response = await client.post("/media", files={"file": content})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_image")


async def test_image_over_50_megapixels_is_refused(client):
    output = BytesIO()
    Image.new("1", (8000, 7000)).save(output, "PNG")

    response = await client.post("/media", files={"file": output.getvalue()})

    assert (response.status_code, response.json()["code"]) == (413, "image_too_large")


async def test_upload_over_15_megabytes_names_the_limit(client):
    response = await client.post("/media", files={"file": bytes(16 * 1024 * 1024)})

    assert response.status_code == 413
    assert "15 MB" in response.json()["detail"]


async def test_refused_uploads_count_against_the_rate_limit(client, settings):
    settings.uploads_per_hour = 1
    await client.post("/media", files={"file": b"not an image"})

    response = await client.post("/media", files={"file": build_image_file()})

    assert response.status_code == 429


async def test_rate_limit_resets_after_its_window(client, settings, clock):
    settings.uploads_per_hour = 1
    await upload_photo(client)
    clock.advance_time(hours=1)

    response = await client.post("/media", files={"file": build_image_file()})

    assert response.status_code == 201
