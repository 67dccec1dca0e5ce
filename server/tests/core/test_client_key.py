import asyncio

import pytest
from fastapi import Request

from sayso.core.rate_limits import get_client_key


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        ("unknown", "unknown"),
    ],
)
def test_client_key_identifies_one_subscriber(host, expected):
    request = Request({"type": "http", "client": (host, 1234)})

    assert asyncio.run(get_client_key(request)) == expected
