from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response

from caskline.accounts.models import Account
from caskline.core.clock import get_current_time
from caskline.core.models import JsonObject
from caskline.surveys.models import Survey
from tests.support.clients import create_client
from tests.support.factory import Factory
from tests.support.objectives import add_photo
from tests.support.replica import Replica
from tests.support.surveys import add_response, add_survey, build_question

PostRequest = Callable[..., Response]


@pytest.fixture
def post_response(factory: Factory, rep_client: TestClient, account: Account) -> PostRequest:
    visit = factory.create_visit(account)

    def post(survey: Survey, answers: JsonObject, version: int = 1, **fields: object) -> Response:
        body = {
            "surveyId": str(survey.id),
            "surveyVersion": version,
            "accountId": str(account.id),
            "visitId": str(visit.id),
            "answers": answers,
        }
        return rep_client.post("/survey-responses", json=body | fields)

    return post


@pytest.mark.parametrize(
    ("question_type", "answer"),
    [
        ("single_choice", "Top"),
        ("multi_choice", ["Top", "Bottom"]),
        ("number", 0),
        ("number", -2.5),
        ("text", "12"),
    ],
)
def test_a_valid_answer_is_stored_as_sent(
    factory: Factory, post_response: PostRequest, question_type: str, answer: object
) -> None:
    question = build_question(question_type, required=True)

    response = post_response(add_survey(factory, question), {question["id"]: answer})

    assert response.json()["answers"] == {question["id"]: answer}


@pytest.mark.parametrize(("question_type", "answer"), [("text", "  "), ("multi_choice", [])])
def test_a_blank_required_answer_is_named(
    factory: Factory, post_response: PostRequest, question_type: str, answer: object
) -> None:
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
def test_an_invalid_answer_is_rejected(
    factory: Factory, post_response: PostRequest, question_type: str, answer: object
) -> None:
    question = build_question(question_type)

    response = post_response(add_survey(factory, question), {question["id"]: answer})

    assert response.status_code == 422


def test_an_answer_to_an_unknown_question_is_rejected(
    factory: Factory, post_response: PostRequest
) -> None:
    response = post_response(add_survey(factory), {"other": "text"})

    assert response.json()["fields"] == {"answers.other": "unknown"}


def test_a_photo_answer_must_be_of_this_account(
    factory: Factory, post_response: PostRequest
) -> None:
    question = build_question("photo")
    photo = add_photo(factory, factory.create_account())

    response = post_response(add_survey(factory, question), {question["id"]: str(photo.id)})

    assert response.json()["fields"] == {"photoId": "wrong_account"}


def test_a_survey_edited_and_closed_since_capture_accepts_the_answered_version(
    factory: Factory, admin_client: TestClient, post_response: PostRequest
) -> None:
    survey = add_survey(factory)
    changes = {"questions": [build_question(required=True)], "active": False}
    admin_client.patch(f"/surveys/{survey.id}", json=changes).raise_for_status()

    assert post_response(survey, {}, version=1).status_code == 201


def test_an_unknown_version_is_rejected(factory: Factory, post_response: PostRequest) -> None:
    response = post_response(add_survey(factory), {}, version=2)

    assert response.json()["fields"] == {"surveyVersion": "unknown"}


def test_the_latest_response_replicates_whatever_its_age(
    factory: Factory, rep_client: TestClient, account: Account
) -> None:
    survey, now = add_survey(factory), get_current_time()
    add_response(factory, survey, account, submitted_at=now - timedelta(days=300))
    latest = add_response(factory, survey, account, submitted_at=now - timedelta(days=200))
    replica = Replica(rep_client)

    replica.pull()

    assert replica.get_ids("surveyResponses") == {latest.id}


def pull_statuses(client: TestClient) -> list[str]:
    replica = Replica(client)
    replica.pull()
    return sorted(record["status"] for record in replica.records["surveyResponses"].values())


def test_a_draft_may_lack_a_required_answer(factory: Factory, post_response: PostRequest) -> None:
    survey = add_survey(factory, build_question(required=True))

    assert post_response(survey, {}, status="draft").json()["status"] == "draft"


def test_a_draft_replicates_only_to_its_author(
    factory: Factory, rep_client: TestClient, post_response: PostRequest
) -> None:
    colleague_client = create_client(factory.create_user())
    survey = add_survey(factory)
    add_response(factory, survey)

    post_response(survey, {}, status="draft")

    assert pull_statuses(rep_client) == ["draft", "submitted"]
    assert pull_statuses(colleague_client) == ["submitted"]


@pytest.mark.parametrize("status", ["draft", "submitted"])
def test_a_later_response_replaces_the_draft(
    factory: Factory, rep_client: TestClient, post_response: PostRequest, status: str
) -> None:
    survey = add_survey(factory)
    post_response(survey, {}, status="draft")

    post_response(survey, {}, status=status)

    assert pull_statuses(rep_client) == [status]


def test_a_draft_that_arrives_late_keeps_the_newer_one(
    factory: Factory, rep_client: TestClient, post_response: PostRequest
) -> None:
    survey, earlier_time = add_survey(factory), get_current_time() - timedelta(minutes=5)
    newer_id = post_response(survey, {}, status="draft").json()["id"]
    replica = Replica(rep_client)

    post_response(survey, {}, status="draft", submittedAt=earlier_time.isoformat())

    replica.pull()
    assert UUID(newer_id) in replica.get_ids("surveyResponses")


def test_a_draft_of_another_visit_is_kept(
    factory: Factory, rep_client: TestClient, account: Account, post_response: PostRequest
) -> None:
    survey = add_survey(factory)
    add_response(factory, survey, account, status="draft")

    post_response(survey, {})

    assert pull_statuses(rep_client) == ["draft", "submitted"]


def test_a_draft_is_not_in_the_report(
    factory: Factory, rep_client: TestClient, post_response: PostRequest
) -> None:
    survey = add_survey(factory)

    post_response(survey, {}, status="draft")

    assert rep_client.get(f"/surveys/{survey.id}/report").json()["responseCount"] == 0


def test_a_survey_with_only_drafts_can_be_deleted(
    factory: Factory, admin_client: TestClient, post_response: PostRequest
) -> None:
    survey = add_survey(factory)
    post_response(survey, {}, status="draft")

    assert admin_client.delete(f"/surveys/{survey.id}").status_code == 204
