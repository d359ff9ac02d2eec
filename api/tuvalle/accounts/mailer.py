import smtplib
from email.message import EmailMessage
from typing import Protocol

from tuvalle.settings import Settings


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None: ...


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def send_message(self, message: EmailMessage) -> None:
        with smtplib.SMTP(self.settings.smtp_host, self.settings.smtp_port) as smtp:
            smtp.send_message(message)
