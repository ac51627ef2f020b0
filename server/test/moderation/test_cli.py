import asyncio

import pytest
from typer.testing import CliRunner

from vitrine.moderation.cli import app


@pytest.fixture
def run_command(database_url):
    async def invoke_command(*arguments):
        runner = CliRunner(env={"DATABASE_URL": database_url})
        return await asyncio.to_thread(runner.invoke, app, arguments)

    return invoke_command


async def test_add_grants_the_role_at_once(run_command, user, client):
    await run_command("add", user.email.upper())

    assert (await client.get("/moderation/counts")).status_code == 200


async def test_remove_takes_the_role_back_at_once(run_command, moderator, moderator_client):
    await run_command("remove", moderator.email)

    assert (await moderator_client.get("/moderation/counts")).status_code == 403


async def test_list_prints_only_moderators(run_command, moderator, user):
    assert (await run_command("list")).stdout.split() == [moderator.email]


async def test_unknown_address_is_named_in_the_error(run_command):
    result = await run_command("add", "nobody@example.com")

    assert str(result.exception) == "no account uses the address nobody@example.com"
