from datetime import datetime
from uuid import UUID

from fernfork.core.schemas import Schema
from fernfork.venues.summary import VenueSummary


class FavouriteVenue(Schema):
    venue: VenueSummary
    created_at: datetime


class ExportedFavourite(Schema):
    venue_id: UUID
    venue_name: str
    created_at: datetime
