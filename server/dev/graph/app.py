from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse, Response

from dev.graph import api, pages
from dev.graph.state import GraphState


def create_graph_app(state: GraphState) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.graph = state
    app.include_router(pages.router)
    app.include_router(api.router)

    @app.exception_handler(api.GraphRefusalError)
    async def send_refusal(request: Request, error: api.GraphRefusalError) -> Response:
        return JSONResponse({"error": error.detail}, status_code=400)

    @app.exception_handler(api.CannedFailureError)
    async def send_canned_failure(request: Request, error: api.CannedFailureError) -> Response:
        return Response(error.failure.body, status_code=error.failure.status_code)

    return app
