from fernfork.core.errors import NotFoundError


class MenuNotFoundError(NotFoundError):
    code = "menu_not_found"
    message = "That menu has been deleted."


class DishNotFoundError(NotFoundError):
    code = "dish_not_found"
    message = "That dish has been deleted."
