import typer
from sqlalchemy import select, update

from fernfork.core.commands import run_in_transaction
from fernfork.core.errors import InvalidInputError
from fernfork.users.emails import normalize_email
from fernfork.users.models import User

commands = typer.Typer()


def set_reviewer_role(typed_email: str, *, is_reviewer: bool) -> str:
    """Return the email address of the updated account."""
    try:
        email = normalize_email(typed_email)
    except InvalidInputError as error:
        raise typer.BadParameter(f"EMAIL must be an email address, got {typed_email!r}") from error
    statement = update(User).filter_by(email=email).values(is_reviewer=is_reviewer).returning(User.id)
    if run_in_transaction(lambda session: session.scalar(statement)) is None:
        raise typer.BadParameter(f"No account has the email {email}. Its owner must sign in once first.")
    return email


@commands.command()
def grant_reviewer(email: str) -> None:
    """Give the reviewer role to an existing account."""
    typer.echo(f"{set_reviewer_role(email, is_reviewer=True)} is a reviewer.")


@commands.command()
def revoke_reviewer(email: str) -> None:
    """Remove the reviewer role. It takes effect on the account's next request."""
    typer.echo(f"{set_reviewer_role(email, is_reviewer=False)} is not a reviewer.")


@commands.command()
def list_reviewers() -> None:
    """Print the email address of each reviewer."""
    statement = select(User.email).filter_by(is_reviewer=True).order_by(User.email)
    for email in run_in_transaction(lambda session: session.scalars(statement)):
        typer.echo(email)
