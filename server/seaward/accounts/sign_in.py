"""Sign-in with a single-use code sent by email."""

import hmac
import secrets
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from seaward.accounts.errors import CodeAttemptsExhaustedError, CodeExpiredError, CodeIncorrectError
from seaward.accounts.keyed_hash import compute_keyed_hash
from seaward.accounts.models import Member, MemberSession, SignInRequest
from seaward.accounts.rate_limits import RateLimit, enforce_rate_limit
from seaward.accounts.schemas import CODE_DIGIT_COUNT, AuthSession, CodeVerification, IssuedCode
from seaward.accounts.sessions import SESSION_LIFETIME, build_auth_session
from seaward.services import Services

CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5
CLIENT_RATE_LIMIT = RateLimit("sign_in_client", max_request_count=30, window=timedelta(minutes=15))
# With MAX_FAILED_ATTEMPTS, this allows 300 guesses a day at one address, from all clients together.
EMAIL_RATE_LIMIT = RateLimit("sign_in_email", max_request_count=60, window=timedelta(days=1))
# One client's share of EMAIL_RATE_LIMIT, so that a stranger cannot lock the address's owner out.
EMAIL_AND_CLIENT_RATE_LIMITS = (
    RateLimit("sign_in_email_client_daily", max_request_count=15, window=timedelta(days=1)),
    RateLimit("sign_in_email_client", max_request_count=5, window=timedelta(minutes=15)),
)

MAIL_SUBJECT = "Your Seaward sign-in code"
MAIL_BODY = """\
Your Seaward code is {code}

Enter it in the app within {minutes} minutes. It works once.

If you didn't ask for a code, you can ignore this email.
"""


def hash_code(secret: SecretStr, request_id: UUID, code: str) -> bytes:
    return compute_keyed_hash(secret, "sign_in_code", f"{request_id}:{code}")


async def send_code(
    session: AsyncSession, secret: SecretStr, services: Services, email: str, client_key: str
) -> IssuedCode:
    """Never reads the member table, so neither the reply nor its timing reveals whether an account exists."""
    now = services.clock()
    await enforce_rate_limit(session, secret, CLIENT_RATE_LIMIT, client_key, now)
    await enforce_rate_limit(session, secret, EMAIL_RATE_LIMIT, email, now)
    for limit in EMAIL_AND_CLIENT_RATE_LIMITS:
        await enforce_rate_limit(session, secret, limit, f"{email} {client_key}", now)

    request_id = uuid4()
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    code_hash = hash_code(secret, request_id, code)
    expires_at = now + timedelta(minutes=CODE_LIFETIME_MINUTES)
    session.add(SignInRequest(id=request_id, email=email, code_hash=code_hash, expires_at=expires_at))
    # Committing first keeps a slow mail server from holding a database connection.
    await session.commit()

    body = MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    await services.mail_sender.send(email, MAIL_SUBJECT, body)
    return IssuedCode(request_id=request_id, expires_at=expires_at)


async def redeem_code(
    session: AsyncSession, secret: SecretStr, verification: CodeVerification, now: datetime
) -> AuthSession:
    request = await session.get(SignInRequest, verification.request_id, with_for_update=True)
    if request is None or request.expires_at <= now:
        raise CodeExpiredError
    if request.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        raise CodeAttemptsExhaustedError
    if not hmac.compare_digest(request.code_hash, hash_code(secret, request.id, verification.code)):
        request.failed_attempt_count += 1
        await session.commit()
        is_exhausted = request.failed_attempt_count >= MAX_FAILED_ATTEMPTS
        raise CodeAttemptsExhaustedError if is_exhausted else CodeIncorrectError

    await session.delete(request)
    member = await get_or_create_member(session, request.email, now)
    member_session = MemberSession(member_id=member.id, expires_at=now + SESSION_LIFETIME)
    session.add(member_session)
    await session.commit()
    return build_auth_session(secret, member_session, member)


async def get_or_create_member(session: AsyncSession, email: str, now: datetime) -> Member:
    statement = (
        insert(Member)
        .values(id=uuid4(), email=email, created_at=now)
        # DO NOTHING would return no row for an existing member.
        .on_conflict_do_update(index_elements=["email"], set_={"created_at": Member.created_at})
        .returning(Member)
    )
    member: Member = (await session.exec(statement)).scalar_one()
    return member
