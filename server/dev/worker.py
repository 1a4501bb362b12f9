"""The development worker, with the scheduler in the same command."""

import tempfile

from dev.settings import DevOptions, create_dev_settings
from fernfork.core.logs import configure_logging
from fernfork.worker import create_worker


def main() -> None:
    settings = create_dev_settings(DevOptions())
    configure_logging(settings.log_level)
    with tempfile.TemporaryDirectory() as directory:
        create_worker(settings).worker_main(
            ["--quiet", "worker", "--concurrency=2", "--without-mingle", "--beat", f"--schedule={directory}/schedule"]
        )


if __name__ == "__main__":
    main()
