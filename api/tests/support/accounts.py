"""Signs a user in without the e-mail round trip or its rate limits."""

from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from tuvalle.accounts.models import Language
from tuvalle.accounts.sessions import open_session


class Account(NamedTuple):
    id: UUID
    headers: dict[str, str]


def sign_in(client, email=None):
    """Open a session for `email`, or for a new account."""
    state = client.app.state
    with Session(state.engine) as session, session.begin():
        email = email or f"{uuid4().hex}@example.com"
        grant = open_session(session, state.settings, email, Language.ENGLISH)
    return Account(grant.user.uid, {"Authorization": f"Bearer {grant.token}"})
