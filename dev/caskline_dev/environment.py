"""Development values for the settings that production has no default for."""

import os
from pathlib import Path

from caskline.core.database import get_database_url

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]

DEFAULTS = {
    "DATABASE_URL": "postgresql://postgres:postgres@127.0.0.1:5432/caskline_dev",
    "SECRET_KEY": "development-only-secret-key-do-not-deploy",
    "WEB_URL": "http://localhost:8001",
    "API_URL": "http://localhost:8001/api",
    "MEDIA_DIRECTORY": str(REPOSITORY_DIRECTORY / ".data" / "media"),
    "MAIL_DIRECTORY": str(REPOSITORY_DIRECTORY / ".data" / "mail"),
    "DASHBOARD_DIRECTORY": str(REPOSITORY_DIRECTORY / "out" / "dashboard"),
    "LOG_FORMAT": "text",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_PORT": "8002",
    "SMTP_SECURITY": "none",
    "MAIL_FROM": "caskline@example.com",
}


def apply_dev_defaults() -> None:
    for name, value in DEFAULTS.items():
        os.environ.setdefault(name, value)
    # Celery's SQLAlchemy transport stands in for Redis. It does not redeliver after a crash.
    database_url = get_database_url().render_as_string(hide_password=False)
    os.environ.setdefault("REDIS_URL", f"sqla+{database_url}")
