import pytest
from fastapi.testclient import TestClient

from caskline.core.models import JsonObject
from tests.support.factory import Factory
from tests.support.replica import Replica
from tests.support.surveys import add_response, add_survey, build_question


def test_an_admin_creates_version_one(admin_client: TestClient) -> None:
    questions = [build_question("single_choice")]

    survey = admin_client.post("/surveys", json={"title": "Prices", "questions": questions}).json()

    assert survey["versions"] == [{"version": 1, "questions": questions}]


def test_an_executive_without_the_admin_flag_cannot_create_a_survey(
    executive_client: TestClient,
) -> None:
    body = {"title": "Prices", "questions": [build_question()]}

    assert executive_client.post("/surveys", json=body).status_code == 403


@pytest.mark.parametrize(
    "questions",
    [
        [],
        [build_question("single_choice", options=["Only"])],
        [build_question("multi_choice", options=["Same", "Same "])],
        [build_question("number", options=["One", "Two"])],
        [build_question()] * 2,
    ],
    ids=["none", "one option", "duplicate options", "options on a number", "duplicate ids"],
)
def test_malformed_questions_are_rejected(
    admin_client: TestClient, questions: list[JsonObject]
) -> None:
    response = admin_client.post("/surveys", json={"title": "Prices", "questions": questions})

    assert response.status_code == 422


def test_changed_questions_replicate_as_a_new_version(
    factory: Factory, admin_client: TestClient, rep_client: TestClient
) -> None:
    original, added = build_question(), build_question("number")
    survey = add_survey(factory, original)
    replica = Replica(rep_client)
    replica.pull()

    admin_client.patch(f"/surveys/{survey.id}", json={"questions": [added, original]})
    replica.pull()

    assert replica.records["surveys"][survey.id]["versions"] == [
        {"version": 1, "questions": [original]},
        {"version": 2, "questions": [added, original]},
    ]


def test_unchanged_questions_keep_the_version(factory: Factory, admin_client: TestClient) -> None:
    survey = add_survey(factory)
    body = {"title": "Renamed", "questions": survey.questions}

    assert admin_client.patch(f"/surveys/{survey.id}", json=body).json()["version"] == 1


def test_a_question_id_keeps_its_type(factory: Factory, admin_client: TestClient) -> None:
    question = build_question("text")
    url = f"/surveys/{add_survey(factory, question).id}"

    response = admin_client.patch(url, json={"questions": [question | {"type": "number"}]})

    assert response.json()["fields"] == {"questions": "type_changed"}


def test_a_survey_with_responses_cannot_be_deleted(
    factory: Factory, admin_client: TestClient
) -> None:
    survey_id = add_response(factory, add_survey(factory)).survey_id

    assert admin_client.delete(f"/surveys/{survey_id}").json()["code"] == "survey_has_responses"
