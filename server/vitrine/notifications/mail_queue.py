"""Queues mail in the caller's transaction, so that an SMTP outage loses none."""

from dataclasses import dataclass
from datetime import datetime
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import format_datetime

from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.language import LocalizedText
from vitrine.core.settings import ServerSettings
from vitrine.core.templates import render_template
from vitrine.models.accounts import User
from vitrine.models.notifications import QueuedMail


@dataclass(frozen=True)
class MailAction:
    """The mail's button. `path` starts at the API's root."""

    label: LocalizedText
    path: str


def queue_mail(
    session: AsyncSession,
    user: User,
    subject: LocalizedText,
    body: LocalizedText,
    action: MailAction | None,
    now: datetime,
) -> None:
    session.add(
        QueuedMail(
            user_id=user.id,
            recipient=user.email,
            language=user.language,
            subject=subject.get_text(user.language),
            body=body.get_text(user.language),
            action_label=action.label.get_text(user.language) if action else None,
            action_path=action.path if action else None,
            next_attempt_at=now,
        )
    )


def build_message(settings: ServerSettings, mail: QueuedMail, now: datetime) -> EmailMessage:
    sender_name, sender_domain = settings.mail_sender.split("@")
    action_url = settings.public_url + mail.action_path if mail.action_path else None
    message = EmailMessage()
    message["From"] = Address("Vitrine", sender_name, sender_domain)
    message["To"] = mail.recipient
    message["Subject"] = " ".join(mail.subject.split())
    message["Date"] = format_datetime(now)
    # A stable id lets the recipient's mailbox drop the duplicate if a send is repeated.
    message["Message-ID"] = f"<{mail.id}@{sender_domain}>"
    message.set_content(
        f"{mail.body}\n\n{mail.action_label}\n{action_url}" if action_url else mail.body
    )
    html = render_template("mail.html", mail=mail, action_url=action_url)
    message.add_alternative(html, subtype="html")
    return message
