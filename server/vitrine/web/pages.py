"""Server-rendered pages, for links that are opened where the app may not be installed."""

from typing import Annotated, Any

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse

from vitrine.core.language import Language
from vitrine.core.templates import render_template

PAGE_HEADERS = {
    "content-security-policy": "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'",
    "referrer-policy": "no-referrer",
    "x-frame-options": "DENY",
}


async def get_page_language(request: Request) -> Language:
    prefers_english = request.headers.get("accept-language", "").startswith("en")
    return Language.EN if prefers_english else Language.FR


PageLanguage = Annotated[Language, Depends(get_page_language)]


def render_page(template_name: str, *, status_code: int = 200, **values: Any) -> HTMLResponse:
    """Render a template that extends `page.html`; `values` must include `language`."""
    return HTMLResponse(render_template(template_name, **values), status_code, PAGE_HEADERS)
