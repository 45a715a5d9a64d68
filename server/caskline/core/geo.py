"""Great-circle distance, in Python and as a SQL expression."""

import math

from sqlalchemy import ColumnElement, Float, SQLColumnExpression, func

EARTH_RADIUS_M = 6_371_008.8


def compute_distance_m(lat1: float, lng1: float, lat2: float, lng2: float) -> float:
    haversine = (
        math.sin(math.radians(lat2 - lat1) / 2) ** 2
        + math.cos(math.radians(lat1))
        * math.cos(math.radians(lat2))
        * math.sin(math.radians(lng2 - lng1) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(math.sqrt(min(1.0, haversine)))


def build_distance_rank(
    lat_column: SQLColumnExpression[float],
    lng_column: SQLColumnExpression[float],
    lat: float,
    lng: float,
) -> ColumnElement[float]:
    """Return an expression that increases with the great-circle distance from (`lat`, `lng`)."""
    cosine = func.sind(lat_column) * func.sind(lat) + (
        func.cosd(lat_column) * func.cosd(lat) * func.cosd(lng_column - lng)
    )
    return (-cosine).cast(Float)
