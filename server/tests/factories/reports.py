from fernfork.reports.models import ReportReason, VenueReport
from tests.factories.base import save_row
from tests.fakes import START_TIME


async def create_report(session, venue, **values):
    defaults = {"reason": ReportReason.MISLEADING_CLAIMS, "details": "Plastic cups", "created_at": START_TIME}
    return await save_row(session, VenueReport(venue_id=venue.id, **(defaults | values)))
