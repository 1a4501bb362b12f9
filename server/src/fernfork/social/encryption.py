import base64
import hashlib

from cryptography.fernet import Fernet

from fernfork.core.settings import Settings
from fernfork.social.errors import MetaNotConfiguredError


def create_token_cipher(settings: Settings) -> Fernet:
    """The key is the hash of META_TOKEN_ENCRYPTION_KEY, so that the setting can be any long random text."""
    if settings.meta_token_encryption_key is None:
        raise MetaNotConfiguredError
    digest = hashlib.sha256(settings.meta_token_encryption_key.get_secret_value().encode()).digest()
    return Fernet(base64.urlsafe_b64encode(digest))
