"""The worker with development settings: `celery --app caskline_dev.worker:app worker`."""

from caskline.worker import app
from caskline_dev.environment import apply_dev_defaults

__all__ = ["app"]

apply_dev_defaults()
