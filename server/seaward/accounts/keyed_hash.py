import hmac

from pydantic import SecretStr


def compute_keyed_hash(secret: SecretStr, purpose: str, value: str) -> bytes:
    """HMAC-SHA-256 of `value`. `purpose` keeps a hash made for one use from being valid for another."""
    return hmac.digest(secret.get_secret_value().encode(), f"{purpose}:{value}".encode(), "sha256")
