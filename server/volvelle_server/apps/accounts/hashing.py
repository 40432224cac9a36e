import hashlib
import hmac

from volvelle_server.config.settings import Settings


def compute_keyed_hash(settings: Settings, *parts: str) -> str:
    """Return the HMAC of `parts`. An unkeyed hash of a code or IP address can be brute-forced."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, "\n".join(parts).encode(), hashlib.sha256).hexdigest()
