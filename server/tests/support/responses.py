"""Reads API responses and makes concurrent requests."""

from concurrent.futures import ThreadPoolExecutor


def get_error(response):
    return response.status_code, response.json().get("code")


def call_concurrently(function, arguments):
    """Call `function` once per argument, each in its own thread, and return the results."""
    arguments = list(arguments)
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))
