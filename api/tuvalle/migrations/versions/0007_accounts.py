"""Users, sign-in codes and sessions."""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.execute("""
        CREATE TABLE users (
            id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
            email text NOT NULL UNIQUE,
            display_name text,
            language varchar(32) NOT NULL CHECK (language IN ('fi', 'sv', 'en')),
            created_at timestamptz NOT NULL DEFAULT now()
        );

        CREATE TABLE sign_in_codes (
            email_hash text PRIMARY KEY,
            code_hash text NOT NULL,
            language varchar(32) NOT NULL,
            failed_attempt_count integer NOT NULL,
            expires_at timestamptz NOT NULL
        );
        CREATE INDEX sign_in_codes_expires_at_index ON sign_in_codes (expires_at);

        CREATE TABLE user_sessions (
            id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
            user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            expires_at timestamptz NOT NULL
        );
        CREATE INDEX user_sessions_user_id_index ON user_sessions (user_id);
        CREATE INDEX user_sessions_expires_at_index ON user_sessions (expires_at);
    """)
