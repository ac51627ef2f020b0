"""Outgoing mail."""

import asyncio
import smtplib
import ssl
from email.message import EmailMessage
from typing import Protocol

from vitrine.core.settings import ServerSettings

SMTP_TIMEOUT_SECONDS = 20


class MailGateway(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Raise `OSError`, of which `smtplib.SMTPException` is a subclass, on failure."""


class SmtpMailGateway:
    def __init__(self, settings: ServerSettings) -> None:
        self._settings = settings

    async def send_message(self, message: EmailMessage) -> None:
        await asyncio.to_thread(self._send_blocking, message)

    def _send_blocking(self, message: EmailMessage) -> None:
        settings = self._settings
        with smtplib.SMTP(
            settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS
        ) as smtp:
            if settings.smtp_starttls:
                smtp.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            smtp.send_message(message)
