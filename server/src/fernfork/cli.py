import asyncio
import json
from pathlib import Path

import typer
import uvicorn

from fernfork.account.service import delete_user_by_email
from fernfork.adapters import create_adapters
from fernfork.articles.commands import commands as article_commands
from fernfork.core.commands import read_settings
from fernfork.core.database import create_engine
from fernfork.core.errors import ApiError
from fernfork.core.logs import configure_logging
from fernfork.core.runtime import Runtime
from fernfork.core.settings import Settings
from fernfork.geocoding.commands import commands as geocoding_commands
from fernfork.main import create_api
from fernfork.users.commands import commands as user_commands
from fernfork.worker import create_worker

MAX_WEBSOCKET_MESSAGE_BYTES = 4096

app = typer.Typer(help="Run and administer the Fernfork server.", no_args_is_help=True, pretty_exceptions_enable=False)
app.add_typer(geocoding_commands)
app.add_typer(user_commands)
app.add_typer(article_commands)


def load_settings() -> Settings:
    settings = read_settings(Settings)
    configure_logging(settings.log_level)
    return settings


@app.command("serve")
def run_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Run the HTTP and WebSocket API."""
    settings = load_settings()
    uvicorn.run(
        "fernfork.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=settings.trusted_proxies,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        log_config=None,
        access_log=False,
        server_header=False,
    )


@app.command("worker")
def run_worker(concurrency: int = 2) -> None:
    """Run background jobs: mail, Meta sync and clean-up."""
    create_worker(load_settings()).worker_main(["--quiet", "worker", f"--concurrency={concurrency}"])


@app.command("scheduler")
def run_scheduler(state_file: Path = Path("celerybeat-schedule")) -> None:
    """Queue the periodic jobs. Run exactly one."""
    create_worker(load_settings()).start(["--quiet", "beat", f"--schedule={state_file}"])


@app.command()
def delete_account(email: str) -> None:
    """Delete an account whose owner asked by email."""
    settings = load_settings()
    typer.confirm(f"Delete {email} permanently?", abort=True)
    runtime = Runtime(settings, create_adapters(settings), create_engine(settings, is_pooled=False))
    try:
        asyncio.run(delete_user_by_email(runtime, email))
    except ApiError as error:
        raise SystemExit(error.message) from error
    typer.echo(f"Deleted {email}.")


@app.command()
def export_openapi(output_file: Path = Path("openapi.json")) -> None:
    """Write the OpenAPI document from which the app's client is generated."""
    output_file.write_text(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False) + "\n", encoding="utf-8")
