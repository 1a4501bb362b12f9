"""The development API: the production app with an adjustable clock and the /dev routes."""

import dataclasses
import os

import uvicorn
from fastapi import FastAPI

from dev.routes import OffsetClock, create_dev_router
from dev.settings import DevOptions, create_dev_settings
from fernfork.adapters import create_adapters
from fernfork.core.logs import configure_logging
from fernfork.core.settings import Settings
from fernfork.main import create_app


def create_dev_app(settings: Settings) -> FastAPI:
    clock = OffsetClock()
    app = create_app(settings, dataclasses.replace(create_adapters(settings), clock=clock))
    app.include_router(create_dev_router(clock))
    return app


def main() -> None:
    # A phone on the LAN reaches the sign-in page over plain HTTP.
    os.environ["AUTHLIB_INSECURE_TRANSPORT"] = "1"
    options = DevOptions()
    settings = create_dev_settings(options)
    configure_logging(settings.log_level)
    uvicorn.run(create_dev_app(settings), host="0.0.0.0", port=options.api_port, proxy_headers=False, log_config=None)


if __name__ == "__main__":
    main()
