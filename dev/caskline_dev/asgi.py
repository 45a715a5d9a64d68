"""The API with development settings: `uvicorn caskline_dev.asgi:app`."""

from caskline.main import app
from caskline_dev.environment import apply_dev_defaults

__all__ = ["app"]

apply_dev_defaults()
