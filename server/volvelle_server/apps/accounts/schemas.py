from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from volvelle_server.config.schemas import Schema

CODE_LENGTH = 6


def normalize_email(address: str) -> str:
    """Return `address` in lower-case ASCII, or raise a `ValueError` if it is malformed."""
    validated = validate_email(
        address.strip(), check_deliverability=False, allow_smtputf8=False, test_environment=True
    )
    return f"{validated.local_part}@{validated.ascii_domain}".lower()


EmailAddress = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]


class CodeRequest(Schema):
    email: EmailAddress


class CodeResponse(Schema):
    expires_in_seconds: int
    resend_after_seconds: int


class VerificationRequest(Schema):
    email: EmailAddress
    code: str = Field(pattern=f"^[0-9]{{{CODE_LENGTH}}}$")


class SessionResponse(Schema):
    token: str = Field(description="A JWT to send as `Authorization: Bearer <token>`.")
    account_id: UUID
    expires_at: int = Field(description="The token's expiry, in milliseconds since the epoch.")
