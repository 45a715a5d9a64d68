from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select
from sqlalchemy.orm import Session
from typer.testing import CliRunner, Result

from caskline.accounts.models import LocationPrecision
from caskline.cli import app
from caskline.core.geo import compute_distance_m
from caskline.geocoding.localities import Location
from caskline.geocoding.models import AddressPoint
from caskline.geocoding.service import open_geocoder
from caskline.spreadsheets.coordinates import Point
from tests.support.factory import Factory

DES_MOINES = Point(41.5868, -93.625)
AMES = Point(42.03, -93.62)
POINTS = """LON,LAT,NUMBER,STREET,UNIT,CITY,POSTCODE
-93.610,42.020,100,North 5th Street,,Ames,50010
-93.610,42.022,120,North 5th Street,,Ames,50010
-93.640,42.040,7,Massachusetts Avenue,,Ames,50010
-93.650,42.050,7,Chamberlain Street,,Ames,50010
-93.660,42.060,,Nowhere Road,,Ames,50010
"""


def locate(session: Session, address: str, market_center: Point = DES_MOINES) -> Location:
    with open_geocoder(session) as geocoder:
        return geocoder.locate(address, market_center)


def load_points(tmp_path: Path, content: str = POINTS, *options: str) -> Result:
    path = tmp_path / "points.csv"
    path.write_text(content)
    return CliRunner().invoke(app, ["load-addresses", str(path), *options])


@pytest.mark.parametrize(
    ("address", "expected_point", "expected_precision"),
    [
        ("1 Elm St, Ames, IA 50010-1234", AMES, LocationPrecision.POSTAL_CODE),
        ("1 Elm St, 50010", AMES, LocationPrecision.POSTAL_CODE),
        ("1 Elm St, Ames, Iowa", AMES, LocationPrecision.CITY),
        ("1 elm st ames ia", AMES, LocationPrecision.CITY),
        ("10001 Elm St, Ames", AMES, LocationPrecision.CITY),
        ("1 Elm St, Ames, IA 90210", AMES, LocationPrecision.CITY),
        ("1 Elm St, Portland, ME", Point(43.66, -70.26), LocationPrecision.CITY),
        ("Torstraße 5, 10119 Berlin, Germany", Point(52.52, 13.41), LocationPrecision.CITY),
        ("Behind the old mill", DES_MOINES, LocationPrecision.MARKET),
    ],
)
def test_localities_need_no_setup(
    session: Session, address: str, expected_point: Point, expected_precision: LocationPrecision
) -> None:
    location = locate(session, address)

    assert location.precision is expected_precision
    assert compute_distance_m(location.lat, location.lng, *expected_point) < 8000


def test_a_foreign_postal_code_is_not_a_zip_code(session: Session) -> None:
    munich = Point(48.14, 11.58)

    location = locate(session, "Torstraße 5, 10119 Berlin", munich)

    assert compute_distance_m(location.lat, location.lng, 52.52, 13.41) < 8000


@pytest.mark.parametrize(
    ("address", "expected_point"),
    [
        ("100 N. Fifth St., Ames, IA", Point(42.02, -93.61)),
        ("100-104 N 5th St Suite 2, Ames, IA 50010", Point(42.02, -93.61)),
        ("110 North 5th Street Ames IA 50010", Point(42.021, -93.61)),
        ("7A Mass. Ave, Ames", Point(42.04, -93.64)),
        ("7 Chamberlin St, Ames", Point(42.05, -93.65)),
    ],
    ids=["spelled out", "range and suite", "interpolated", "abbreviated", "misspelled"],
)
def test_loaded_points_locate_typed_addresses(
    session: Session, tmp_path: Path, address: str, expected_point: Point
) -> None:
    load_points(tmp_path)

    assert locate(session, address) == (*map(pytest.approx, expected_point), "address")


@pytest.mark.parametrize(
    "address",
    [
        "100 N 5th St, Nevada, IA 50201",
        "100 S 5th St, Ames, IA",
        "100 N 6th St, Ames, IA",
        "7 Chamberlain Ct, Ames, IA",
        "900 N 5th St, Ames, IA",
    ],
    ids=["other town", "other direction", "other number", "other type", "beyond the points"],
)
def test_a_different_address_stays_approximate(
    session: Session, tmp_path: Path, address: str
) -> None:
    load_points(tmp_path)

    assert locate(session, address).precision is not LocationPrecision.ADDRESS


def test_loading_twice_stores_each_point_once(session: Session, tmp_path: Path) -> None:
    load_points(tmp_path)

    result = load_points(tmp_path)

    assert "Loaded 4 address points" in result.output
    assert session.scalar(select(func.count()).select_from(AddressPoint)) == 4


def test_map_names_unrecognized_columns(session: Session, tmp_path: Path) -> None:
    content = "Civic,Thoroughfare,lat,lon\n7,Elm St,42.04,-93.64\n"

    load_points(tmp_path, content, "--map", "number=Civic", "--map", "street=2")

    assert locate(session, "7 Elm St, Ames, IA").precision is LocationPrecision.ADDRESS


def test_loading_moves_only_approximate_pins(
    session: Session, factory: Factory, tmp_path: Path
) -> None:
    address = "7 Chamberlain St, Ames, IA"
    approximate = factory.create_account(address=address, location_precision=LocationPrecision.CITY)
    exact = factory.create_account(address=address)

    load_points(tmp_path)

    session.expire_all()
    assert (approximate.lat, exact.lat) == (42.05, DES_MOINES.lat)


def test_a_new_account_is_geocoded(factory: Factory, rep_client: TestClient) -> None:
    body = {"name": "Anchor", "channel": "on_premise", "tier": "A", "address": "1 Elm St, Ames, IA"}

    response = rep_client.post("/accounts", json=body | {"marketId": str(factory.market.id)})

    assert response.json()["locationPrecision"] == "city"


def test_city_search_returns_the_time_zone(admin_client: TestClient) -> None:
    city = admin_client.get("/geocoding/cities?query=des moi").json()["items"][0]

    assert (city["name"], city["region"], city["timeZone"]) == (
        "Des Moines",
        "IA",
        "America/Chicago",
    )
