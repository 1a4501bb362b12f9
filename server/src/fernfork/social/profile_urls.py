"""Turns a typed handle or a pasted address into the URL of a social profile."""

import re
from dataclasses import dataclass
from urllib.parse import urlsplit

from fernfork.core.search_text import remove_format_characters
from fernfork.venues.fields import normalize_website


@dataclass(frozen=True)
class ProfileFormat:
    platform_name: str
    domains: tuple[str, ...]
    handle_pattern: str
    url_prefix: str
    needs_query: bool = False
    """Whether the query string can identify the profile. Otherwise it only tracks who shared the link."""

    def normalize_url(self, text: str) -> str:
        """Return the profile's https URL, or "" for empty `text`."""
        if not text:
            return ""
        text = remove_format_characters(text)
        handle = text.removeprefix("@")
        is_address = text.lower().startswith("www.") or self.is_own_host(handle.lower())
        if re.fullmatch(self.handle_pattern, handle) and not is_address:
            return self.url_prefix + handle

        message = f"Enter your {self.platform_name} username, or an address on {self.domains[0]}."
        try:
            url = urlsplit(normalize_website(text))
        except ValueError as error:
            raise ValueError(message) from error
        if not self.is_own_host(url.hostname or "") or not url.path.strip("/"):
            raise ValueError(message)
        query = f"?{url.query}" if self.needs_query and url.query else ""
        return f"https://{url.hostname}{url.path.rstrip('/')}{query}"

    def is_own_host(self, host: str) -> bool:
        return any(host == domain or host.endswith(f".{domain}") for domain in self.domains)


FACEBOOK = ProfileFormat(
    "Facebook",
    ("facebook.com", "fb.com", "fb.me"),
    r"[A-Za-z0-9.-]{1,75}",
    "https://www.facebook.com/",
    needs_query=True,
)
INSTAGRAM = ProfileFormat("Instagram", ("instagram.com",), r"[A-Za-z0-9._]{1,30}", "https://www.instagram.com/")
TIKTOK = ProfileFormat("TikTok", ("tiktok.com",), r"[A-Za-z0-9._]{1,24}", "https://www.tiktok.com/@")
X = ProfileFormat("X", ("x.com", "twitter.com"), r"[A-Za-z0-9_]{1,15}", "https://x.com/")
