from collections.abc import AsyncIterator
from datetime import datetime
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from fernfork.core.runtime import Runtime


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


AppRuntime = Annotated[Runtime, Depends(get_runtime)]


async def get_session(runtime: AppRuntime) -> AsyncIterator[AsyncSession]:
    async with runtime.open_transaction() as session:
        yield session


async def get_now(runtime: AppRuntime) -> datetime:
    return runtime.adapters.clock.get_now()


async def get_client_ip(connection: HTTPConnection) -> str:
    """uvicorn has already replaced the address of a trusted proxy with the one that it forwarded."""
    return normalize_client_ip(connection.client.host) if connection.client else "unknown"


def normalize_client_ip(host: str) -> str:
    """An IPv6 client picks any address in its /64 network, so limits count the network."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))


# With scope="function" the transaction commits before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]
Now = Annotated[datetime, Depends(get_now)]
ClientIp = Annotated[str, Depends(get_client_ip)]
