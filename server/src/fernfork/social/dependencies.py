from typing import Annotated

from fastapi import Depends, Form

from fernfork.core.dependencies import AppRuntime
from fernfork.social.errors import InvalidSignedRequestError, MetaNotConfiguredError
from fernfork.social.graph_client import GraphClient, create_graph_client
from fernfork.social.signed_request import verify_signed_request


async def require_graph_client(runtime: AppRuntime) -> GraphClient:
    graph = create_graph_client(runtime.settings)
    if graph is None:
        raise MetaNotConfiguredError
    return graph


Graph = Annotated[GraphClient, Depends(require_graph_client)]


async def require_signed_request(graph: Graph, signed_request: Annotated[str, Form()]) -> str:
    meta_user_id = verify_signed_request(signed_request, graph.app_secret)
    if meta_user_id is None:
        raise InvalidSignedRequestError
    return meta_user_id


SignedMetaUserId = Annotated[str, Depends(require_signed_request)]
