from fernfork.core.errors import BodyTooLargeError, InvalidInputError, NotFoundError


class UnsupportedPhotoError(InvalidInputError):
    code = "unsupported_photo"
    message = "That file isn’t a photo we can read. Choose a JPEG, PNG or WebP."


class PhotoTooLargeError(BodyTooLargeError):
    code = "photo_too_large"


class PhotoNotAttachableError(InvalidInputError):
    code = "photo_not_attachable"
    message = "One of these photos can’t be used here. Remove it and add it again."


class PhotoNotFoundError(NotFoundError):
    message = "We couldn’t find that photo."
