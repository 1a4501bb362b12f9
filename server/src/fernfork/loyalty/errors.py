from fernfork.core.errors import ConflictError, ForbiddenError, NotFoundError


class StampCodeUnknownError(NotFoundError):
    code = "stamp_code_unknown"
    message = "We don’t recognise that code. Check the one at the counter."


class StampCodeWrongVenueError(ConflictError):
    code = "stamp_code_wrong_venue"
    message = "That code belongs to another venue."


class StampCodeExpiredError(ConflictError):
    code = "stamp_code_expired"
    message = "That code has expired. Use the one showing at the counter now."


class StampCardInactiveError(ConflictError):
    code = "stamp_card_inactive"
    message = "This venue’s stamp card is switched off."


class VenueNotStampingError(ConflictError):
    code = "venue_not_stamping"
    message = "This venue isn’t published, so it can’t give stamps."


class OwnVenueStampError(ForbiddenError):
    code = "own_venue_stamp"
    message = "You can’t collect stamps at a venue where you work."


class AlreadyStampedError(ConflictError):
    code = "already_stamped"
    message = "Already stamped — try later"


class RewardCodeUnknownError(NotFoundError):
    code = "reward_code_unknown"
    message = "We don’t recognise that reward code. Check it with the diner."


class RewardWrongVenueError(ConflictError):
    code = "reward_wrong_venue"
    message = "That reward is for another venue."


class AlreadyRedeemedError(ConflictError):
    code = "already_redeemed"
    message = "Already redeemed"
