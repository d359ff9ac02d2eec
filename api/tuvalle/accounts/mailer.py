"""Delivers e-mail. Senders block, so endpoints call them from a worker thread."""

import smtplib
import ssl
from email.message import EmailMessage
from typing import Annotated, Protocol, cast

from fastapi import Depends, Request

from tuvalle.settings import Settings

# Below the app's request timeout, so that the app learns why no code came.
SMTP_TIMEOUT_S = 8


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None:
        """Raise `OSError`, which `SMTPException` extends, when `message` is not accepted."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        # smtplib's own default context does not verify the server's certificate.
        self.tls_context = ssl.create_default_context()

    def open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_S, context=self.tls_context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_S)

    def send_message(self, message: EmailMessage) -> None:
        username, password = self.settings.smtp_username, self.settings.smtp_password
        with self.open_connection() as smtp:
            if self.settings.smtp_security == "starttls":
                smtp.starttls(context=self.tls_context)
            if username:
                smtp.login(username, password.get_secret_value() if password else "")
            smtp.send_message(message)


async def get_mailer(request: Request) -> Mailer:
    return cast(Mailer, request.app.state.mailer)


AppMailer = Annotated[Mailer, Depends(get_mailer)]
