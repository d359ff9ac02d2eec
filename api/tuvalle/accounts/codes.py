"""One-time sign-in codes."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta
from http import HTTPStatus

import structlog
from sqlalchemy import Engine, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tuvalle.accounts.code_email import build_code_email
from tuvalle.accounts.mailer import Mailer
from tuvalle.accounts.models import Language, SignInCode, User
from tuvalle.accounts.schemas import CodeRequest
from tuvalle.errors import ApiError
from tuvalle.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5

logger = structlog.get_logger()


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def compute_hash(settings: Settings, text: str) -> str:
    """The hash is keyed: an unkeyed one of a six-digit code is reversed in a second."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"sign-in:{text}".encode(), "sha256").hexdigest()


def find_account_language(engine: Engine, email: str) -> Language | None:
    with Session(engine) as session:
        return session.scalar(select(User.language).where(User.email == email))


def send_code(
    engine: Engine, settings: Settings, mailer: Mailer, request: CodeRequest, code: str
) -> None:
    """Send `code`, then let it replace the address's earlier code.

    No database connection is held while the SMTP server answers, and a failed delivery leaves
    the earlier code valid.
    """
    language = request.language or find_account_language(engine, request.email) or Language.FINNISH
    try:
        mailer.send_message(build_code_email(settings, request.email, code, language))
    except OSError as error:
        logger.error("mail_failed", error_type=type(error).__name__)
        raise ApiError(
            HTTPStatus.BAD_GATEWAY, "mail_failed", "The SMTP server did not accept the message"
        ) from None

    now = datetime.now(UTC)
    columns = {
        "code_hash": compute_hash(settings, f"{request.email}:{code}"),
        "language": language,
        "failed_attempt_count": 0,
        "expires_at": now + CODE_LIFETIME,
    }
    with engine.begin() as connection:
        connection.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    with engine.begin() as connection:
        connection.execute(
            insert(SignInCode)
            .values(email_hash=compute_hash(settings, request.email), **columns)
            .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=columns)
        )


def redeem_code(session: Session, settings: Settings, email: str, code: str) -> Language:
    """Consume the code and return the language that it was requested in, or raise a 401."""
    # The row lock serializes concurrent guesses, so that each one is counted.
    stored = session.get(SignInCode, compute_hash(settings, email), with_for_update=True)
    if (
        stored is None
        or stored.expires_at <= datetime.now(UTC)
        or stored.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        raise ApiError(
            HTTPStatus.UNAUTHORIZED, "code_expired", "No valid code exists; request a new one"
        )
    if not hmac.compare_digest(stored.code_hash, compute_hash(settings, f"{email}:{code}")):
        stored.failed_attempt_count += 1
        # The refusal below rolls the request back, and the count must outlive it.
        session.commit()
        raise ApiError(HTTPStatus.UNAUTHORIZED, "code_wrong", "code does not match")
    session.delete(stored)
    return stored.language
