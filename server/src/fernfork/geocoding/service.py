import re

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.geocoding.errors import AddressNotFoundError
from fernfork.geocoding.models import Outcode, Postcode
from fernfork.geocoding.postcodes import (
    OUTCODE_PATTERN,
    extract_postcode,
    list_postcode_prefixes,
    normalize_postcode,
    remove_separators,
)
from fernfork.geocoding.schemas import Location, LocationKind
from fernfork.geocoding.towns import search_towns

MAX_LOCATION_COUNT = 10


async def get_postcode(session: AsyncSession, text: str, *, field: str = "postcode") -> Postcode:
    """Return the full postcode typed as `text`, or refuse with "Address not found" on the form's `field`."""
    label = normalize_postcode(text)
    postcode = await session.get(Postcode, label) if label else None
    if postcode is None:
        raise AddressNotFoundError.for_field(field)
    return postcode


async def search_locations(session: AsyncSession, query: str) -> list[Location]:
    """Return the best matches first. A full postcode matches only itself, never a similar one."""
    if label := extract_postcode(query):
        postcode = await session.get(Postcode, label)
        return [build_location(LocationKind.POSTCODE, postcode)] if postcode else []

    outcodes = await search_outcodes(session, query)
    postcodes = await search_postcodes(session, query)
    locations = [build_location(LocationKind.OUTCODE, outcode) for outcode in outcodes]
    locations += [build_location(LocationKind.POSTCODE, postcode) for postcode in postcodes]
    if locations:
        return locations[:MAX_LOCATION_COUNT]
    return [
        Location(kind=LocationKind.TOWN, label=town.name, county=town.county, lat=town.lat, lng=town.lng)
        for town in search_towns(query)[:MAX_LOCATION_COUNT]
    ]


async def search_outcodes(session: AsyncSession, query: str) -> list[Outcode]:
    prefix = remove_separators(query)
    has_started_incode = re.search(r"[0-9]\s+[0-9]", query)
    if has_started_incode or not re.fullmatch(OUTCODE_PATTERN, prefix):
        return []
    statement = select(Outcode).where(Outcode.label.like(f"{prefix}%")).order_by(Outcode.label)
    return list(await session.scalars(statement.limit(MAX_LOCATION_COUNT)))


async def search_postcodes(session: AsyncSession, query: str) -> list[Postcode]:
    postcodes: list[Postcode] = []
    for prefix in list_postcode_prefixes(query):
        statement = select(Postcode).where(Postcode.label.like(f"{prefix}%")).order_by(Postcode.label)
        postcodes += await session.scalars(statement.limit(MAX_LOCATION_COUNT))
    return postcodes


def build_location(kind: LocationKind, row: Postcode | Outcode) -> Location:
    return Location(kind=kind, label=row.label, lat=row.lat, lng=row.lng)
