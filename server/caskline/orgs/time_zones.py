from functools import cache
from zoneinfo import available_timezones

from pydantic_core import PydanticCustomError

# Files in the system's zoneinfo directory that are not zones which PostgreSQL and Intl accept.
SYSTEM_ENTRIES = {"Factory", "localtime"}
REGIONS = {
    "Africa",
    "America",
    "Antarctica",
    "Asia",
    "Atlantic",
    "Australia",
    "Europe",
    "Indian",
    "Pacific",
}


@cache
def get_time_zone_names() -> frozenset[str]:
    return frozenset(available_timezones() - SYSTEM_ENTRIES)


def list_regional_time_zones() -> list[str]:
    """Return the zones named after a place, without aliases such as `EST` or `Etc/GMT+5`."""
    return sorted(name for name in get_time_zone_names() if name.partition("/")[0] in REGIONS)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise PydanticCustomError("invalid_time_zone", "Value is not an IANA time zone")
    return name
