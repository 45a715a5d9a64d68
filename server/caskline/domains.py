"""Finds each domain package's conventional modules, so that no central list needs editing.

| Module        | Provides                               | Loaded by      |
|---------------|----------------------------------------|----------------|
| `models.py`   | Tables                                 | Every process  |
| `router.py`   | `router`, an APIRouter                 | API            |
| `feed.py`     | `collections`, for the change feed     | API            |
| `tasks.py`    | Celery tasks and nightly jobs          | Worker         |
| `commands.py` | `commands`, a Typer application        | `caskline` CLI |
"""

import importlib
import importlib.util
import pkgutil
from types import ModuleType

import caskline


def import_domain_modules(module_name: str) -> list[ModuleType]:
    """Import `caskline.<domain>.<module_name>` for each domain that has it, alphabetically."""
    qualified_names = [
        f"caskline.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(caskline.__path__)
        if package.ispkg
    ]
    return [
        importlib.import_module(name) for name in qualified_names if importlib.util.find_spec(name)
    ]


def import_models() -> None:
    """Register every table, which SQLAlchemy needs to resolve foreign keys."""
    importlib.import_module("caskline.core.idempotency")
    import_domain_modules("models")
