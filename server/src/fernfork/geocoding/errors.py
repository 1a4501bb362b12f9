from fernfork.core.errors import InvalidInputError


class AddressNotFoundError(InvalidInputError):
    code = "address_not_found"
    message = "Address not found"
