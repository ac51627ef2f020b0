"""The API as development runs it: with stand-ins, demo data and the scheduled jobs."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import replace

from fastapi import APIRouter, FastAPI

from dev.demo import load_demo_data_once
from dev.settings import DevSettings
from dev.stand_ins import samples
from dev.stand_ins.identity import create_identity_stand_in
from dev.stand_ins.mail import MailInbox, create_inbox_router
from dev.stand_ins.payment import create_payment_stand_in
from vitrine.gateways import create_gateways
from vitrine.main import create_app
from vitrine.scheduler import run_scheduler


@asynccontextmanager
async def run_demo_services(app: FastAPI) -> AsyncIterator[None]:
    await load_demo_data_once(app.state.context)
    async with run_scheduler(app.state.context):
        yield


def create_dev_app(settings: DevSettings) -> FastAPI:
    inbox = MailInbox()
    payment, payment_router = create_payment_stand_in(settings)
    identity, identity_router = create_identity_stand_in(settings)
    gateways = replace(create_gateways(settings), mail=inbox, payment=payment, identity=identity)

    dev_router = APIRouter(lifespan=run_demo_services, include_in_schema=False)
    for router in (create_inbox_router(inbox), payment_router, identity_router, samples.router):
        dev_router.include_router(router)
    app = create_app(settings, gateways)
    app.include_router(dev_router)
    return app
