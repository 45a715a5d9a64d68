from datetime import timedelta

import pytest

from caskline.core.clock import get_current_time
from tests.support.objectives import add_photo
from tests.support.replica import Replica
from tests.support.surveys import add_response, add_survey, build_question


@pytest.fixture
def account(factory):
    return factory.create_account()


@pytest.fixture
def post_response(factory, rep_client, account):
    visit = factory.create_visit(account)

    def post(survey, answers, version=1):
        body = {
            "surveyId": str(survey.id),
            "surveyVersion": version,
            "accountId": str(account.id),
            "visitId": str(visit.id),
            "answers": answers,
        }
        return rep_client.post("/survey-responses", json=body)

    return post


@pytest.mark.parametrize(
    ("question_type", "answer"),
    [("single_choice", "Top"), ("multi_choice", ["Top", "Bottom"]), ("number", 0), ("text", "12")],
)
def test_a_valid_answer_is_stored_as_sent(factory, post_response, question_type, answer):
    question = build_question(question_type, required=True)

    response = post_response(add_survey(factory, question), {question["id"]: answer})

    assert response.json()["answers"] == {question["id"]: answer}


@pytest.mark.parametrize(("question_type", "answer"), [("text", "  "), ("multi_choice", [])])
def test_a_blank_required_answer_is_named(factory, post_response, question_type, answer):
    question = build_question(question_type, required=True)

    response = post_response(add_survey(factory, question), {question["id"]: answer})

    assert response.json()["code"] == "required_answer_missing"
    assert response.json()["fields"] == {f"answers.{question['id']}": "missing"}


@pytest.mark.parametrize(
    ("question_type", "answer"),
    [
        ("single_choice", "Ceiling"),
        ("single_choice", ["Top"]),
        ("multi_choice", ["Top", "Top"]),
        ("number", "12"),
        ("number", True),
        ("number", 1e300),
        ("text", "x" * 2001),
        ("photo", "not an id"),
    ],
    ids=lambda value: str(value)[:16],
)
def test_an_invalid_answer_is_rejected(factory, post_response, question_type, answer):
    question = build_question(question_type)

    response = post_response(add_survey(factory, question), {question["id"]: answer})

    assert response.status_code == 422


def test_an_answer_to_an_unknown_question_is_rejected(factory, post_response):
    response = post_response(add_survey(factory), {"other": "text"})

    assert response.json()["fields"] == {"answers.other": "unknown"}


def test_a_photo_answer_must_be_of_this_account(factory, post_response):
    question = build_question("photo")
    photo = add_photo(factory, factory.create_account())

    response = post_response(add_survey(factory, question), {question["id"]: str(photo.id)})

    assert response.json()["fields"] == {"photoId": "wrong_account"}


def test_a_survey_edited_and_closed_since_capture_accepts_the_answered_version(
    factory, admin_client, post_response
):
    survey = add_survey(factory)
    changes = {"questions": [build_question(required=True)], "active": False}
    admin_client.patch(f"/surveys/{survey.id}", json=changes).raise_for_status()

    assert post_response(survey, {}, version=1).status_code == 201


def test_an_unknown_version_is_rejected(factory, post_response):
    response = post_response(add_survey(factory), {}, version=2)

    assert response.json()["fields"] == {"surveyVersion": "unknown"}


def test_the_latest_response_replicates_whatever_its_age(factory, rep_client, account):
    survey, now = add_survey(factory), get_current_time()
    add_response(factory, survey, account, submitted_at=now - timedelta(days=300))
    latest = add_response(factory, survey, account, submitted_at=now - timedelta(days=200))
    replica = Replica(rep_client)

    replica.pull()

    assert replica.get_ids("surveyResponses") == {latest.id}
