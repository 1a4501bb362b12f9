from fernfork.core.errors import NotFoundError


class VenueNotFoundError(NotFoundError):
    code = "venue_not_found"
    message = "We couldn’t find that venue."
