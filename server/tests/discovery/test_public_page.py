import pytest

from fernfork.venues.enums import VenueStatus
from tests.factories.base import create_venue
from tests.factories.discovery import EXPIRED, VERIFIED


async def test_share_url_opens_a_page_with_open_graph_tags_and_an_app_link(client, session, settings):
    venue = await create_venue(session, name="The Fern")
    share_url = (await client.get(f"/v1/venues/{venue.id}")).json()["shareUrl"]

    page = (await client.get(share_url)).text

    assert '<meta property="og:title" content="The Fern">' in page
    assert f'<meta property="og:image" content="{settings.public_base_url}/media/{venue.cover_photo_id}/' in page
    assert f'href="fernfork://venues/{venue.id}">Open in the app' in page


async def test_venue_text_is_escaped(client, session):
    venue = await create_venue(session, name='"><b>Fern', description="<script>alert(1)</script>")

    page = (await client.get(f"/venues/{venue.id}")).text

    assert "&#34;&gt;&lt;b&gt;Fern" in page
    assert "<script>alert" not in page


@pytest.mark.parametrize(("values", "is_rating_shown"), [(VERIFIED, True), (EXPIRED, False)])
async def test_rating_is_shown_while_the_venue_is_verified(client, session, values, is_rating_shown):
    venue = await create_venue(session, **values)

    assert ("4.0 out of 5" in (await client.get(f"/venues/{venue.id}")).text) == is_rating_shown


async def test_draft_has_no_page(client, session):
    venue = await create_venue(session, name="The Fern", status=VenueStatus.DRAFT)

    response = await client.get(f"/venues/{venue.id}")

    assert response.status_code == 404
    assert "The Fern" not in response.text


async def test_truncated_link_gets_a_page(client):
    response = await client.get("/venues/3f2a91")

    assert response.status_code == 404
    assert "<h1>Venue unavailable</h1>" in response.text
