from datetime import timedelta

from fernfork.core.rate_limits import RateLimit

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 10
MAX_GUESSES_PER_CODE = 5

CODES_PER_EMAIL_AND_IP = RateLimit(
    "sign_in_codes_per_email_and_ip",
    5,
    timedelta(hours=1),
    "We can send 5 codes an hour to one address. Try again later.",
)
CODES_PER_EMAIL = RateLimit(
    "sign_in_codes_per_email",
    30,
    timedelta(hours=1),
    "This address has had 30 codes in the last hour. Try again later.",
)
# Mobile carriers put many customers behind one IP address.
CODES_PER_IP = RateLimit(
    "sign_in_codes_per_ip",
    600,
    timedelta(hours=1),
    "Your network has asked for 600 codes in the last hour. Try again later, or from another network.",
)
WRONG_GUESSES_PER_EMAIL = RateLimit(
    "sign_in_guesses_per_email",
    100,
    timedelta(days=1),
    "There have been 100 wrong codes for this address in the last day. Try again tomorrow.",
)
