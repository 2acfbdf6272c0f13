"""Session tokens: JWTs that name a `member_session` row."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

import jwt
from pydantic import SecretStr

from seaward.accounts.errors import UnauthorizedError

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    session_id: UUID
    expires_at: datetime


def load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_token(secret: SecretStr, claims: TokenClaims) -> str:
    payload = {"sid": str(claims.session_id), "exp": claims.expires_at}
    return jwt.encode(payload, load_key(secret), ALGORITHM)


def decode_token(secret: SecretStr, token: str, now: datetime) -> TokenClaims:
    try:
        # PyJWT would compare `exp` with the system time instead of `now`.
        payload = jwt.decode(
            token, load_key(secret), [ALGORITHM], {"require": ["sid", "exp"], "verify_exp": False}
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    claims = TokenClaims(UUID(payload["sid"]), datetime.fromtimestamp(payload["exp"], UTC))
    if claims.expires_at <= now:
        raise UnauthorizedError
    return claims
