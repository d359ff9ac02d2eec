"""The e-mail that carries a sign-in code."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from tuvalle.accounts.models import Language
from tuvalle.settings import Settings

SUBJECTS = {
    Language.FINNISH: "Tuvalle-kirjautumiskoodisi on {code}",
    Language.SWEDISH: "Din inloggningskod till Tuvalle är {code}",
    Language.ENGLISH: "Your Tuvalle sign-in code is {code}",
}
INSTRUCTIONS = {
    Language.FINNISH: "Kirjoita koodi sovellukseen 10 minuutin kuluessa.\n"
    "Jos et pyytänyt koodia, voit ohittaa tämän viestin.",
    Language.SWEDISH: "Skriv in koden i appen inom 10 minuter.\n"
    "Om du inte bad om någon kod kan du bortse från meddelandet.",
    Language.ENGLISH: "Enter it in the app within 10 minutes.\n"
    "If you did not ask for a code, you can ignore this message.",
}


def build_code_email(settings: Settings, email: str, code: str, language: Language) -> EmailMessage:
    subject = SUBJECTS[language].format(code=code)
    message = EmailMessage()
    message["From"] = settings.smtp_from
    message["To"] = email
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=settings.public_url.host)
    message.set_content(f"{subject}\n\n{INSTRUCTIONS[language]}\n", cte="quoted-printable")
    message["Content-Language"] = language.value
    return message
