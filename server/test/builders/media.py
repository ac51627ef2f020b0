from io import BytesIO

from PIL import Image


def build_image_file(size=(64, 48), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new("RGB", size, "orange").save(output, image_format, **save_options)
    return output.getvalue()


async def upload_photo(client):
    """Return the URL of a new photo that belongs to the user of `client`."""
    response = await client.post("/media", files={"file": build_image_file()})
    return response.json()["url"]
