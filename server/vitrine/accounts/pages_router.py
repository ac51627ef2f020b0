"""The pages that account mail links to. They work in any browser, with or without the app.

A GET changes nothing, because mail scanners open links before the recipient does.
"""

from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from vitrine.accounts import service
from vitrine.accounts.mail_links import (
    RESET_PATH,
    VERIFICATION_PATH,
    lock_token_user,
    mark_email_verified,
)
from vitrine.accounts.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from vitrine.core.language import Language
from vitrine.flows.password_check import get_failed_sign_in_limit
from vitrine.models.accounts import MailTokenPurpose, User
from vitrine.web.dependencies import Context, Now, Session
from vitrine.web.pages import PageLanguage, render_page
from vitrine.web.rate_limits import reset_rate_limit

router = APIRouter(include_in_schema=False)

FormText = Annotated[str, Form()]


@router.get(VERIFICATION_PATH)
async def show_verification_page(
    session: Session, now: Now, language: PageLanguage, token: str = ""
) -> HTMLResponse:
    user = await lock_token_user(session, token, MailTokenPurpose.EMAIL_VERIFICATION, now)
    if user is None:
        return render_expired_link(language)
    return render_page("accounts/verify.html", language=user.language, user=user, token=token)


@router.post(VERIFICATION_PATH)
async def submit_verification(
    session: Session, now: Now, language: PageLanguage, token: FormText = ""
) -> HTMLResponse:
    user = await lock_token_user(session, token, MailTokenPurpose.EMAIL_VERIFICATION, now)
    if user is None:
        return render_expired_link(language)
    await mark_email_verified(session, user, now)
    return render_page("accounts/verify_done.html", language=user.language)


@router.get(RESET_PATH)
async def show_reset_page(
    session: Session, now: Now, language: PageLanguage, token: str = ""
) -> HTMLResponse:
    user = await lock_token_user(session, token, MailTokenPurpose.PASSWORD_RESET, now)
    if user is None:
        return render_expired_link(language)
    return render_reset_form(user, token, is_refused=False)


@router.post(RESET_PATH)
async def submit_new_password(
    context: Context,
    session: Session,
    now: Now,
    language: PageLanguage,
    token: FormText = "",
    password: FormText = "",
) -> HTMLResponse:
    user = await lock_token_user(session, token, MailTokenPurpose.PASSWORD_RESET, now)
    if user is None:
        return render_expired_link(language)
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        return render_reset_form(user, token, is_refused=True)
    await service.reset_password(session, context.settings, user, password, now)
    await reset_rate_limit(session, get_failed_sign_in_limit(context.settings), user.email)
    return render_page("accounts/reset_done.html", language=user.language)


def render_reset_form(user: User, token: str, *, is_refused: bool) -> HTMLResponse:
    return render_page(
        "accounts/reset.html",
        status_code=422 if is_refused else 200,
        language=user.language,
        user=user,
        token=token,
        is_refused=is_refused,
        min_length=MIN_PASSWORD_LENGTH,
        max_length=MAX_PASSWORD_LENGTH,
    )


def render_expired_link(language: Language) -> HTMLResponse:
    return render_page("accounts/expired_link.html", status_code=410, language=language)
