from fernfork.core.errors import ConflictError, NotFoundError


class ReportNotFoundError(NotFoundError):
    code = "report_not_found"
    message = "The venue has changed since you opened this report. Check the list again."


class ReportResolvedError(ConflictError):
    code = "report_resolved"
    message = "This report has already been dealt with."


class VenueAlreadyHiddenError(ConflictError):
    code = "venue_already_hidden"
    message = "A reviewer has already hidden this venue."


class VenueNotHiddenError(ConflictError):
    code = "venue_not_hidden"
    message = "This venue isn’t hidden by a reviewer."
