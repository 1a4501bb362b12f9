from typing import Annotated

from fastapi import APIRouter, Query

from fernfork.core.dependencies import DatabaseSession
from fernfork.core.schemas import Page, QueryText
from fernfork.geocoding.schemas import Location
from fernfork.geocoding.service import search_locations

router = APIRouter(tags=["geocoding"])


@router.get("/v1/locations")
async def list_locations(session: DatabaseSession, query: Annotated[QueryText, Query()]) -> Page[Location]:
    """Autocomplete a postcode, an outcode or a town. An unknown address gives an empty list."""
    return Page[Location](items=await search_locations(session, query))
