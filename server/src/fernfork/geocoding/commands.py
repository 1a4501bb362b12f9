from typing import Annotated

import typer

from fernfork.core.commands import run_in_transaction

commands = typer.Typer()


@commands.command("import-postcodes")
def run_postcode_import(
    northern_ireland: Annotated[
        bool, typer.Option(help="Commercial use of BT postcodes needs a Land and Property Services licence.")
    ] = True,
) -> None:
    """Replace the postcode table with the bundled ONS Postcode Directory. It is safe while the API runs."""
    # Imported here, so that API and worker processes do not load pyproj.
    from fernfork.geocoding.importer import import_postcodes

    postcode_count = run_in_transaction(
        lambda session: import_postcodes(session, include_northern_ireland=northern_ireland, show_progress=True)
    )
    print(f"Imported {postcode_count:,} postcodes.")
