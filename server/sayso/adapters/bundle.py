"""The set of adapters that an entry point hands to the API and the worker."""

from dataclasses import dataclass

from sayso.adapters.apple import AppleClient, HttpAppleClient
from sayso.adapters.files import FileStorage, LocalFileStorage
from sayso.adapters.mail import Mailer, SmtpMailer
from sayso.adapters.push import PushSender
from sayso.adapters.receipts import ReceiptVerifier
from sayso.core.settings import Settings


@dataclass
class Adapters:
    """An adapter that is None switches its feature off."""

    files: FileStorage
    mailer: Mailer
    apple_client: AppleClient | None = None
    push_sender: PushSender | None = None
    receipt_verifier: ReceiptVerifier | None = None


def build_adapters(settings: Settings) -> Adapters:
    """Build the production adapters."""
    return Adapters(
        files=LocalFileStorage(settings.media_directory),
        mailer=SmtpMailer(settings),
        apple_client=HttpAppleClient(settings) if settings.apple_client_id else None,
    )
