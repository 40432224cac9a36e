"""Sends the sign-in code by SMTP."""

import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from volvelle_server.apps.accounts.sign_in import CODE_LIFETIME
from volvelle_server.config.settings import Settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 30


def build_code_message(*, sender: str, recipient: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = f"Your Volvelle code is {code}"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(
        f"Enter this code in Volvelle to sign in: {code}\n\n"
        f"It works once, for {CODE_LIFETIME.seconds // 60} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return message


async def send_code(settings: Settings, *, recipient: str, code: str) -> None:
    """Mail `code` to `recipient`. This runs after the response, so a failure is only logged."""
    try:
        await aiosmtplib.send(
            build_code_message(sender=settings.smtp_sender, recipient=recipient, code=code),
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            cert_bundle=settings.smtp_ca_file,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # An SMTP reply can quote the message's subject.
        reason = str(error).replace(code, "[code]")
        logger.error("Sending a sign-in code through %s failed: %s", settings.smtp_host, reason)
