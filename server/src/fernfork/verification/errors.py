from fernfork.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError


class ApplicationNotFoundError(NotFoundError):
    code = "application_not_found"
    message = "We couldn’t find that application. The venue may have been deleted."


class ApplicationPendingError(ConflictError):
    code = "application_pending"
    message = "This venue already has an application waiting for a decision."


class ReapplicationTooEarlyError(ConflictError):
    code = "reapplication_too_early"


class RenewalTooEarlyError(ConflictError):
    code = "renewal_too_early"


class UnpublishedApplicantError(ConflictError):
    code = "unpublished_applicant"
    message = "Your venue must be published and visible to diners before you apply."


class DraftChangedError(ConflictError):
    code = "draft_changed"
    message = "Someone has saved this draft since you opened it. Try again to replace their version with yours."


class NoteMissingError(InvalidInputError):
    code = "note_missing"
    message = "Add a note in all five categories before you submit."


class ApplicationNotOpenedError(ConflictError):
    code = "application_not_opened"
    message = "Open the application and read its evidence before you decide."


class ApplicationDecidedError(ConflictError):
    code = "application_decided"
    message = "This application has already been decided."


class ScoreMissingError(InvalidInputError):
    code = "score_missing"
    message = "Score all five categories before you approve."


class CommentMissingError(InvalidInputError):
    code = "comment_missing"
    message = "Add a comment, so that the venue knows what to improve."


class ConflictOfInterestError(ForbiddenError):
    code = "conflict_of_interest"
    message = "You’re on this venue’s team, so another reviewer must handle it."


class VenueNotVerifiedError(ConflictError):
    code = "venue_not_verified"
    message = "This venue isn’t verified, so there is nothing to revoke."
