from email_validator import EmailNotValidError, validate_email

from fernfork.core.errors import InvalidInputError
from fernfork.core.search_text import remove_format_characters

MAX_EMAIL_LENGTH = 254
INVALID_EMAIL_MESSAGE = "Enter an email address like name@example.com."


def normalize_email(typed_email: str) -> str:
    """Return the lower-case ASCII form, which identifies the account and which every SMTP server accepts."""
    email = remove_format_characters(typed_email).strip().removeprefix("mailto:").rstrip(".,;").replace("’", "'")
    if len(email) > MAX_EMAIL_LENGTH:
        raise InvalidInputError(f"An email address can have up to {MAX_EMAIL_LENGTH} characters.")
    try:
        address = validate_email(email, check_deliverability=False, allow_smtputf8=False, allow_display_name=True)
    except EmailNotValidError as error:
        raise InvalidInputError(INVALID_EMAIL_MESSAGE) from error
    # In the To header this starts an RFC 2047 word, which can decode to other recipients.
    if "=?" in address.local_part:
        raise InvalidInputError(INVALID_EMAIL_MESSAGE)
    return f"{address.local_part}@{address.ascii_domain}".lower()
