"""Outgoing email."""

import asyncio
import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from sayso.core.errors import ApiError
from sayso.core.settings import Settings

logger = logging.getLogger(__name__)


class MailUnavailableError(ApiError):
    status_code = 502
    code = "mail_unavailable"
    default_message = "The SMTP server did not accept the message. Retry later."


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send(self, mail: Mail) -> None:
        """Raise MailUnavailableError when the message was not accepted for delivery."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, mail: Mail) -> None:
        settings = self._settings
        if settings.smtp_host is None or settings.mail_sender is None:
            logger.error("Cannot send mail: SAYSO_SMTP_HOST or SAYSO_MAIL_SENDER is not set")
            raise MailUnavailableError
        password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole exchange.
            async with asyncio.timeout(settings.smtp_timeout_seconds):
                await aiosmtplib.send(
                    _build_message(settings.mail_sender, mail),
                    recipients=[mail.recipient],
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                    timeout=settings.smtp_timeout_seconds,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The exception's text can quote the recipient, so only its type is logged.
            logger.warning("SMTP delivery failed with %s", type(error).__name__)
            raise MailUnavailableError from None


def _build_message(sender: str, mail: Mail) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.body)
    return message
