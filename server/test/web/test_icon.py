import re

from dev.stand_ins.mail import get_body
from test.accounts.requests import post_sign_up
from vitrine.notifications.jobs import send_queued_mail


async def test_image_of_a_mail_is_served(anonymous_client, context, inbox):
    await post_sign_up(anonymous_client)
    await send_queued_mail(context)
    [image_url] = re.findall(r'<img src="(http[^"]+)"', get_body(inbox.messages[0], "html"))

    response = await anonymous_client.get(image_url)

    assert response.headers["content-type"] == "image/png"
