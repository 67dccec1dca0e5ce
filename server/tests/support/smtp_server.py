"""A real SMTP server that keeps the messages it receives."""

import asyncio
import re
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.processes import find_free_port


class SmtpServer:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.behavior = "accept"

    async def handle_DATA(self, _server, _session, envelope):
        if self.behavior == "hang":
            await asyncio.Event().wait()
        if self.behavior == "refuse":
            return f"550 No mailbox for {envelope.rcpt_tos[0]}"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_latest_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_content()).group()

    def get_setting_values(self):
        return {
            "smtp_host": "127.0.0.1",
            "smtp_port": self.port,
            "smtp_security": "none",
            "mail_sender": "Sayso <codes@example.com>",
        }

    def get_environment(self):
        return {f"SAYSO_{k.upper()}": str(v) for k, v in self.get_setting_values().items()}

    def sign_in(self, client, email):
        """Authenticate `client` with a mailed code, and return the code and the token."""
        client.post("/auth/codes", json={"email": email}).raise_for_status()
        code = self.get_latest_code()
        token = client.post("/auth/sessions", json={"email": email, "code": code}).json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        return code, token


@contextmanager
def run_smtp_server():
    server = SmtpServer()
    controller = Controller(server, hostname="127.0.0.1", port=server.port, ready_timeout=60)
    controller.start()
    try:
        yield server
    finally:
        controller.stop()
