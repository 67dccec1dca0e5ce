"""Fake mail, push and receipt adapters."""

from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID

import typer

from sayso.adapters.bundle import Adapters, build_adapters
from sayso.adapters.mail import Mail
from sayso.adapters.push import PushMessage
from sayso.adapters.receipts import InvalidReceiptError
from sayso.core.clock import get_current_time
from sayso.core.settings import Settings

SANDBOX_RECEIPT = "sandbox"
SANDBOX_PERIOD = timedelta(days=365)


class ConsoleMailer:
    async def send(self, mail: Mail) -> None:
        typer.echo(f"Mail to {mail.recipient}: {mail.subject}")


class ConsolePushSender:
    def send(self, push_token: str, message: PushMessage) -> None:
        typer.echo(f"Push notification: {message.title}: {message.body}")


class SandboxReceiptVerifier:
    def verify(self, receipt: str, user_id: UUID) -> datetime:
        if receipt != SANDBOX_RECEIPT:
            raise InvalidReceiptError
        return get_current_time() + SANDBOX_PERIOD


def build_development_adapters(settings: Settings) -> Adapters:
    """Mail goes to the console unless SAYSO_SMTP_HOST is set."""
    adapters = build_adapters(settings)
    return replace(
        adapters,
        mailer=adapters.mailer if settings.smtp_host else ConsoleMailer(),
        push_sender=ConsolePushSender(),
        receipt_verifier=SandboxReceiptVerifier(),
    )
