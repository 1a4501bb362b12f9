from fernfork.core.errors import ConflictError, NotFoundError


class VenueNotFoundError(NotFoundError):
    code = "venue_not_found"
    message = "We couldn’t find that venue."


class VenueIncompleteError(ConflictError):
    code = "venue_incomplete"
    message = "Add an address and a photo before you publish."


class VenueEditConflictError(ConflictError):
    code = "venue_edit_conflict"
    message = "This venue has been changed since you opened it."


class VenueNotPublishedError(ConflictError):
    code = "venue_not_published"
    message = "This venue is a draft, so diners can’t see it anyway."


class MemberNotFoundError(NotFoundError):
    code = "member_not_found"
    message = "That person is no longer on the team."


class LastOwnerError(ConflictError):
    code = "last_owner"
    message = "You’re the only owner. Invite another owner first, or delete the venue."


class AlreadyMemberError(ConflictError):
    code = "already_member"
    message = "You’re already on this venue’s team."


class InviteNotFoundError(NotFoundError):
    code = "invite_not_found"
    message = "We don’t recognise that code. Check it, or ask for a new one."


class InviteExpiredError(ConflictError):
    code = "invite_expired"
    message = "That code has expired. Ask for a new one."


class InviteUsedError(ConflictError):
    code = "invite_used"
    message = "That code has already been used. Ask for a new one."
