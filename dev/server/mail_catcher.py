"""A loopback SMTP server that hands each message to a callback and delivers nothing."""

import socket
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

LOOPBACK_HOST = "127.0.0.1"


class CallbackHandler:
    def __init__(self, on_message: Callable[[EmailMessage], None]) -> None:
        self._on_message = on_message

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self._on_message(message_from_bytes(content, policy=policy.default))
        return "250 OK"


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_mail_catcher(on_message: Callable[[EmailMessage], None], **options: Any) -> Iterator[int]:
    """Yield the port of a running catcher. `options` go to aiosmtpd's `Controller`."""
    handler = CallbackHandler(on_message)
    controller = Controller(handler, hostname=LOOPBACK_HOST, port=find_free_port(), **options)
    controller.start()
    try:
        yield controller.port
    finally:
        controller.stop()
