from typing import Annotated

import typer

from fernfork.articles.bundled import load_bundled_articles
from fernfork.core.clock import SystemClock
from fernfork.core.commands import run_in_transaction

commands = typer.Typer()


@commands.command()
def load_articles(
    overwrite: Annotated[bool, typer.Option(help="Also replace the stored ones, discarding their edits.")] = False,
) -> None:
    """Publish the bundled guidance articles that the database lacks."""
    now = SystemClock().get_now()
    written_count = run_in_transaction(lambda session: load_bundled_articles(session, now, should_overwrite=overwrite))
    typer.echo(f"Loaded {written_count} articles.")
