import re


async def test_icon_of_a_page_is_served(anonymous_client):
    page = await anonymous_client.get("/reset-password")
    [image_path] = re.findall(r'<img src="([^"]+)"', page.text)

    response = await anonymous_client.get(image_path)

    assert response.headers["content-type"] == "image/png"
