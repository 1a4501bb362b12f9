import html
import json
import re
from dataclasses import dataclass
from urllib.parse import parse_qsl, urlsplit

import httpx

from dev.graph.state import Failure
from fernfork.core.runtime import Runtime
from fernfork.social.graph_client import GraphClient, create_http_client
from fernfork.social.sync import sync_connection
from fernfork.users.models import User
from fernfork.venues.models import Venue

KITCHEN_PAGE_ID = "2001"
SUPPER_CLUB_PAGE_ID = "2002"


def build_graph_failure(code, *, status_code=400, **detail):
    error = {"message": f"Error {code}", "type": "OAuthException", "code": code, **detail}
    return Failure(status_code, json.dumps({"error": error}))


def read_app_link_parameters(callback_response):
    app_url = re.search(r'href="(fernfork://[^"]+)"', callback_response.text).group(1)
    return dict(parse_qsl(urlsplit(html.unescape(app_url)).query))


@dataclass
class SocialOwner:
    """Takes the steps of an owner, their browser and the worker, through the API and the fake Graph API."""

    client: httpx.AsyncClient
    runtime: Runtime
    graph_client: GraphClient
    user: User
    venue: Venue
    headers: dict

    async def send_request(self, method, path, **options):
        return await self.client.request(method, f"/v1/venues/{self.venue.id}/{path}", headers=self.headers, **options)

    async def get_social_links(self):
        return (await self.send_request("GET", "social-links")).json()

    async def get_connection(self):
        return (await self.get_social_links())["metaConnection"]

    async def get_profile(self):
        return (await self.client.get(f"/v1/venues/{self.venue.id}")).json()

    async def submit_login_dialog(self, page_ids=(KITCHEN_PAGE_ID,), *, is_granted=True):
        """Return the callback URL that Facebook redirects to."""
        response = await self.send_request("POST", "meta-logins", json={"redirectUri": "fernfork://meta-connect"})
        async with create_http_client() as browser:
            form = {"is_granted": is_granted, "page_ids": list(page_ids)}
            return (await browser.post(response.json()["loginUrl"], data=form)).headers["location"]

    async def log_in(self, page_ids=(KITCHEN_PAGE_ID,)):
        """Return the connect code."""
        return read_app_link_parameters(await self.client.get(await self.submit_login_dialog(page_ids)))["connectCode"]

    async def list_pages(self, connect_code):
        return await self.send_request("GET", "meta-pages", params={"connectCode": connect_code})

    async def choose_page(self, connect_code, page_id=KITCHEN_PAGE_ID):
        return await self.send_request("PUT", "meta-connection", json={"connectCode": connect_code, "pageId": page_id})

    async def run_sync_job(self):
        await sync_connection(self.runtime, self.graph_client, self.venue.id)

    async def connect_page(self, page_id=KITCHEN_PAGE_ID):
        """Log in, choose the Page and run its first sync."""
        (await self.choose_page(await self.log_in([page_id]), page_id)).raise_for_status()
        await self.run_sync_job()

    async def request_sync(self):
        return await self.send_request("POST", "meta-syncs")

    async def sync_now(self):
        """Return the connection after the job has run."""
        (await self.request_sync()).raise_for_status()
        await self.run_sync_job()
        return await self.get_connection()
