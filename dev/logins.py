"""Sign-in for development: a mailer that prints the code, and the test logins."""

from email.message import EmailMessage

from fastapi import FastAPI


class PrintingMailer:
    def send_message(self, message: EmailMessage) -> None:
        print(message)


def install_test_logins(app: FastAPI) -> None:
    pass
