"""Keeps sent mail in memory and shows it at `/dev/mail`."""

from email.message import EmailMessage
from html import escape

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from vitrine.core.schemas import ApiModel, ItemList


class MailInbox:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def send_message(self, message: EmailMessage) -> None:
        self.messages.append(message)


class SentMail(ApiModel):
    recipient: str
    subject: str
    text: str
    html: str


def get_body(message: EmailMessage, subtype: str = "plain") -> str:
    part = message.get_body((subtype,))
    return str(part.get_content()) if part else ""


def _build_frame_document(message: EmailMessage) -> str:
    """Links open outside the frame, because the server's pages refuse to be framed."""
    return escape(get_body(message, "html").replace("<head>", '<head><base target="_top" />'))


def create_inbox_router(inbox: MailInbox) -> APIRouter:
    router = APIRouter(prefix="/dev/mail")

    @router.get("")
    async def show_inbox() -> HTMLResponse:
        sections = [
            f"<p>{escape(message['Date'])} → {escape(message['To'])}</p>"
            f'<iframe loading="lazy" width="100%" height="520" '
            f'srcdoc="{_build_frame_document(message)}"></iframe>'
            for message in reversed(inbox.messages)
        ]
        return HTMLResponse("".join(sections) or "No mail has been sent yet.")

    @router.get("/messages")
    async def list_sent_mail(recipient: str) -> ItemList[SentMail]:
        return ItemList(
            items=[
                SentMail(
                    recipient=recipient,
                    subject=message["Subject"],
                    text=get_body(message),
                    html=get_body(message, "html"),
                )
                for message in reversed(inbox.messages)
                if message["To"] == recipient
            ]
        )

    return router
