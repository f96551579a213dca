import logging


def configure_logging() -> None:
    """Log this package at INFO and libraries at WARNING, unless a handler is already set."""
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("roostdesk").setLevel(logging.INFO)
