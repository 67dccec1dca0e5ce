"""The production entry point of the API."""

import logging

from sayso.adapters.bundle import build_adapters
from sayso.app import create_app
from sayso.core.log_redaction import install_log_redaction
from sayso.core.settings import load_settings

logging.basicConfig(format="%(levelname)s:  %(name)s: %(message)s")
install_log_redaction()
settings = load_settings()
app = create_app(settings, build_adapters(settings))
