from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, StringConstraints

from tuvalle.accounts.models import Language
from tuvalle.schemas import STORABLE_TEXT, ApiModel

MAX_DISPLAY_NAME_LENGTH = 40


def normalize_email(email: str) -> str:
    """Return the lower-case ASCII form, which every SMTP server accepts."""
    try:
        address = validate_email(email, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise ValueError("must be an e-mail address") from None
    return str(address.ascii_email).lower()


Email = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(normalize_email)
]
DisplayName = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_DISPLAY_NAME_LENGTH), STORABLE_TEXT
]


class CodeRequest(ApiModel):
    email: Email
    language: Language | None = Field(
        default=None, description="Of the e-mail. The default is the account's, or else Finnish."
    )


class SessionRequest(ApiModel):
    email: Email
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class Profile(ApiModel):
    uid: UUID = Field(validation_alias="id")
    email: str
    display_name: str | None
    language: Language
    created_at: datetime


class ProfileUpdate(ApiModel):
    """An omitted or null field stays as it is."""

    display_name: DisplayName | None = Field(default=None, description="Empty removes the name.")
    language: Language | None = None


class SessionGrant(ApiModel):
    token: str
    user: Profile
