"""Password reset from end to end, through a real SMTP server."""

from dataclasses import replace

import pytest

from test.accounts.requests import extract_link, post_reset_request, post_sign_in, submit_link_form
from test.servers import run_node_server
from vitrine.gateways.mail import SmtpMailGateway
from vitrine.notifications.jobs import send_queued_mail


@pytest.fixture
def smtp_server():
    with run_node_server("smtp-server.mjs") as server:
        yield server


@pytest.fixture
def gateways(gateways, settings, smtp_server):
    settings.smtp_host, settings.smtp_port = "127.0.0.1", smtp_server.address["port"]
    settings.smtp_starttls = False
    return replace(gateways, mail=SmtpMailGateway(settings))


async def test_mailed_link_replaces_the_password(anonymous_client, user, context, smtp_server):
    await post_reset_request(anonymous_client, user.email)
    await send_queued_mail(context)
    mail = smtp_server.read_message()
    link = extract_link(mail["text"])

    page = await anonymous_client.get(link)
    await submit_link_form(anonymous_client, link, password="majora's mask")

    assert mail["recipient"] == user.email
    assert "Choisissez un mot de passe" in page.text
    assert (await post_sign_in(anonymous_client, user.email)).status_code == 401
    assert (await post_sign_in(anonymous_client, user.email, "majora's mask")).status_code == 200
