from fernfork.core.errors import BadRequestError, ConflictError, NotFoundError


class MetaNotConfiguredError(ConflictError):
    code = "meta_not_configured"
    message = "Facebook sync isn’t available. Add your Page’s address as a link instead."


class MetaLoginExpiredError(NotFoundError):
    code = "meta_login_expired"
    message = "That Facebook login has expired. Connect your Page again."


class MetaPageUnavailableError(ConflictError):
    code = "meta_page_unavailable"
    message = "Facebook didn’t give access to that Page. Check your role on it, then connect again."


class MetaNotConnectedError(ConflictError):
    code = "meta_not_connected"
    message = "Connect your Facebook Page first."


class MetaLinkManagedError(ConflictError):
    code = "meta_link_managed"
    message = "This link follows your connected Page. Disconnect the Page to change it."


class InvalidSignedRequestError(BadRequestError):
    code = "invalid_signed_request"
    message = "signed_request must be signed with the Meta app secret"
