"""Fixtures: a real PostgreSQL database, emptied after each test, and the API over it."""

import os
from pathlib import Path

import faiss
import httpx2
import hypothesis
import pytest
from sqlalchemy import NullPool, create_engine, text

from dev.databases import create_temporary_database
from dev.settings import DevSettings
from dev.stand_ins.mail import MailInbox
from test.builders.accounts import create_moderator, create_user
from test.builders.listings import create_listing
from test.builders.trades import Marketplace
from test.fakes.clock import FakeClock
from test.fakes.payment import create_fake_payment_gateway
from vitrine.accounts.access_tokens import issue_access_token
from vitrine.core.database import get_engine_url
from vitrine.core.settings import DatabaseSettings
from vitrine.gateways import Gateways, create_gateways
from vitrine.gateways.identity import create_identity_gateway
from vitrine.gateways.storage import DiskStorageGateway
from vitrine.main import create_app
from vitrine.models.accounts import Login
from vitrine.models.base import Base

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")
# The test workers already use every core.
faiss.omp_set_num_threads(1)


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DatabaseSettings().database_url) as url:
        yield url


@pytest.fixture(scope="session")
def cleanup_connection(database_url):
    with create_engine(get_engine_url(database_url), poolclass=NullPool).connect() as connection:
        yield connection


@pytest.fixture
def settings(database_url, cleanup_connection, tmp_path):
    yield DevSettings(
        _env_file=None,
        database_url=database_url,
        media_directory=tmp_path / "media",
        public_url="http://vitrine.test",
    )
    tables = reversed(Base.metadata.sorted_tables)
    cleanup_connection.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
    cleanup_connection.commit()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def inbox():
    return MailInbox()


@pytest.fixture
def payment_gateway():
    return create_fake_payment_gateway()


@pytest.fixture
def identity_gateway(settings):
    return create_identity_gateway(settings)


@pytest.fixture
def gateways(settings, clock, inbox, payment_gateway, identity_gateway):
    storage = DiskStorageGateway(settings.media_directory)
    return Gateways(clock, storage, inbox, identity_gateway, payment_gateway)


@pytest.fixture(scope="session")
def shared_app(database_url):
    """Built once, because FastAPI takes longer to prepare the routes than most tests to run."""
    settings = DevSettings(_env_file=None, database_url=database_url)
    return create_app(settings, create_gateways(settings))


@pytest.fixture
async def app(shared_app, settings, gateways):
    shared_app.state.settings = settings
    shared_app.state.gateways = gateways
    async with shared_app.router.lifespan_context(shared_app):
        yield shared_app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def session(context):
    """For builders and assertions. Builders commit, so that requests see their rows."""
    async with context.sessions() as session:
        yield session


@pytest.fixture
def anonymous_client(app):
    return httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://vitrine.test")


@pytest.fixture
def sign_in(app, session, settings, clock):
    """`await sign_in(user)` returns a client whose token stays valid when the clock advances."""

    async def create_client(user):
        login = Login(user_id=user.id, created_at=clock.get_now())
        session.add(login)
        await session.commit()
        login_id = login.id

        def authorize_request(request):
            access_token = issue_access_token(settings, login_id, clock.get_now())
            request.headers["authorization"] = f"Bearer {access_token}"
            return request

        return httpx2.AsyncClient(
            transport=httpx2.ASGITransport(app),
            base_url="http://vitrine.test",
            auth=authorize_request,
        )

    return create_client


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
async def client(sign_in, user):
    """A client signed in as `user`."""
    return await sign_in(user)


@pytest.fixture
async def moderator(session):
    return await create_moderator(session)


@pytest.fixture
async def moderator_client(sign_in, moderator):
    return await sign_in(moderator)


@pytest.fixture
async def seller(session):
    return await create_user(session, display_name="Léa")


@pytest.fixture
async def seller_client(sign_in, seller):
    return await sign_in(seller)


@pytest.fixture
async def listing(session, seller):
    return await create_listing(session, seller)


@pytest.fixture
def marketplace(context, session, sign_in, anonymous_client):
    return Marketplace(context, session, sign_in, anonymous_client)


@pytest.fixture
async def trade(marketplace):
    """A new buyer and a new listing, before checkout."""
    return await marketplace.create_trade()


@pytest.fixture(scope="session")
def data_directory():
    directory = os.environ.get("VITRINE_TEST_DATA_DIRECTORY")
    if not directory:
        pytest.skip("VITRINE_TEST_DATA_DIRECTORY is not set")
    return Path(directory)
