import pytest
from fastapi.testclient import TestClient

from caskline.core.pagination import encode_cursor
from tests.support.factory import Factory

JSON_HEADER = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("content", "expected_fields"),
    [
        (r'{"name": "a\u0000b"}', {"name": "invalid_character"}),
        (r'{"name": "a\ud800b"}', {"name": "invalid_character"}),
        ('{"lat": NaN, "lng": 0}', {"lat": "finite_number"}),
        ('{"lat": 1e999, "lng": 0}', {"lat": "finite_number"}),
        ('{"name": null}', {"name": "missing"}),
    ],
)
def test_unstorable_value_is_a_field_error(
    factory: Factory, rep_client: TestClient, content: str, expected_fields: dict[str, str]
) -> None:
    path = f"/accounts/{factory.create_account().id}"

    response = rep_client.patch(path, content=content, headers=JSON_HEADER)

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)


def test_nul_in_a_query_parameter_is_rejected(rep_client: TestClient) -> None:
    assert rep_client.get("/accounts?search=%00").status_code == 422


def test_malformed_json_is_rejected(rep_client: TestClient) -> None:
    response = rep_client.post("/notes", content="{", headers=JSON_HEADER)

    assert response.json()["code"] == "validation_failed"


def test_body_over_one_megabyte_is_rejected(rep_client: TestClient) -> None:
    response = rep_client.post("/notes", json={"text": "x" * 1024 * 1024})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_chunked_body_over_one_megabyte_is_rejected(rep_client: TestClient) -> None:
    chunks = (b" " * 1024 for _ in range(1025))

    response = rep_client.post("/notes", content=chunks, headers=JSON_HEADER)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_unknown_path_has_the_standard_error_body(anonymous_client: TestClient) -> None:
    assert anonymous_client.get("/missing").json() == {"code": "not_found", "message": "Not Found"}


@pytest.mark.parametrize("cursor", ["!", "é", encode_cursor([1]), encode_cursor(["a", "not-uuid"])])
def test_malformed_cursor_is_rejected(rep_client: TestClient, cursor: str) -> None:
    assert rep_client.get("/accounts", params={"cursor": cursor}).json()["code"] == "invalid_cursor"


def test_page_size_is_capped(rep_client: TestClient) -> None:
    assert rep_client.get("/accounts?limit=201").json()["fields"] == {"limit": "less_than_equal"}
