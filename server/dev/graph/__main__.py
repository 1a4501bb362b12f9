import uvicorn

from dev.graph.app import create_graph_app
from dev.graph.state import GraphState
from dev.settings import DevOptions

uvicorn.run(create_graph_app(GraphState()), host="127.0.0.1", port=DevOptions().graph_port, log_level="warning")
