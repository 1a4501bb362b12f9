from collections.abc import Collection

from rich.console import Console
from rich.progress import track
from sqlalchemy import delete, func, insert, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.bulk_copy import copy_records
from fernfork.geocoding.directory import list_directory_files, read_postcode_records
from fernfork.geocoding.models import Outcode, Postcode


async def import_postcodes(
    session: AsyncSession,
    *,
    outcodes: Collection[str] | None = None,
    include_northern_ireland: bool = True,
    show_progress: bool = False,
) -> int:
    """Replace the postcode and outcode tables with `outcodes`, or with the whole directory. Return the postcode count.

    Until the caller commits, other connections keep reading the previous rows.
    """
    # DELETE, because TRUNCATE would block every reader until the commit.
    await session.execute(delete(Postcode))
    await session.execute(delete(Outcode))

    postcode_count = 0
    paths = list_directory_files(outcodes)
    for path in track(paths, "Importing postcodes", console=Console(stderr=True), disable=not show_progress):
        records = read_postcode_records(path, outcodes=outcodes, include_northern_ireland=include_northern_ireland)
        await copy_records(session, Postcode, ["label", "lat", "lng"], records)
        postcode_count += len(records)

    outcode = func.split_part(Postcode.label, " ", 1).label("outcode")
    centres = select(outcode, func.avg(Postcode.lat), func.avg(Postcode.lng)).group_by(outcode)
    await session.execute(insert(Outcode).from_select(["label", "lat", "lng"], centres))
    await session.execute(text("ANALYZE postcode, outcode"))
    return postcode_count
