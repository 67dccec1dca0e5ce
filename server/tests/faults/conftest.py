from contextlib import ExitStack
from types import SimpleNamespace

import pytest

from dev.accounts import create_signed_in_account
from dev.app import create_development_app
from tests.support.api_server import serve_app
from tests.support.sharing import connect_accounts


@pytest.fixture
def start_api(settings, runtime):
    """Call with setting overrides to serve another API that has two connected accounts."""
    with ExitStack() as stack:

        def start(**overrides):
            app = create_development_app(settings.model_copy(update=overrides))
            url = stack.enter_context(serve_app(app))
            sam, priya = (
                create_signed_in_account(app.state.runtime, url, display_name=name)
                for name in ("Sam", "Priya")
            )
            stack.callback(sam.client.close)
            stack.callback(priya.client.close)
            connect_accounts(sam, priya)
            priya.client.put("/account/push", json={"pushToken": "phone", "isEnabled": True})
            return SimpleNamespace(url=url, runtime=app.state.runtime, sam=sam, priya=priya)

        yield start
