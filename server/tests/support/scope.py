"""What a domain's `scope_cases.py` returns for each of its routes."""

from dataclasses import dataclass, field
from typing import Any


@dataclass(frozen=True, kw_only=True)
class ScopeRequest:
    """A request that succeeds for `factory.rep`, or for an admin if the rep gets 403."""

    path: dict[str, object] = field(default_factory=dict)
    params: dict[str, Any] = field(default_factory=dict)
    json: object = None
    data: dict[str, Any] | None = None
    files: dict[str, tuple[str, bytes, str]] | None = None
    # True if the route serves data that every user of the org may see, whatever their markets.
    is_org_wide: bool = False
