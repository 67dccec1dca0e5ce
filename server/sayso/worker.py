"""The production entry point of the worker."""

from sayso.adapters.bundle import build_adapters
from sayso.core.log_redaction import install_log_redaction
from sayso.core.runtime import Runtime
from sayso.core.settings import load_settings
from sayso.jobs import create_worker

install_log_redaction()
settings = load_settings()
celery = create_worker(Runtime(settings, build_adapters(settings)))
