import re
import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from seaward.schemas import ApiModel
from seaward.text import reject_control_characters, remove_bidirectional_controls

CODE_DIGIT_COUNT = 8
MAX_FIRST_NAME_LENGTH = 40


def normalize_email(email: str) -> str:
    address = validate_email(email.strip(), allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


def normalize_code(code: str) -> str:
    digits = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", code))
    if not re.fullmatch(f"[0-9]{{{CODE_DIGIT_COUNT}}}", digits):
        raise ValueError(f"must have {CODE_DIGIT_COUNT} digits")
    return digits


def normalize_first_name(first_name: str) -> str:
    reject_control_characters(first_name)
    if not any(character.isalpha() for character in first_name):
        raise ValueError("must contain a letter")
    return " ".join(remove_bidirectional_controls(first_name).split())


class CodeRequest(ApiModel):
    email: Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]
    """Case and surrounding spaces are ignored."""


class IssuedCode(ApiModel):
    request_id: UUID
    expires_at: datetime


class CodeVerification(ApiModel):
    request_id: UUID
    code: Annotated[str, Field(max_length=64), AfterValidator(normalize_code)]
    """Eight digits. Spaces and hyphens are ignored."""


class MemberProfile(ApiModel):
    id: UUID
    email: str
    first_name: str | None


class MemberUpdate(ApiModel):
    first_name: Annotated[
        str, Field(min_length=1, max_length=MAX_FIRST_NAME_LENGTH), AfterValidator(normalize_first_name)
    ]
    """Must contain a letter. The length counts Unicode code points."""


class AuthSession(ApiModel):
    token: str
    expires_at: datetime
    member: MemberProfile
