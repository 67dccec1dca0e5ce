"""The development entry point of the API."""

from dev.app import create_development_app
from dev.settings import load_development_settings

app = create_development_app(load_development_settings())
