import csv
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any

from fastapi.testclient import TestClient

from caskline.core.models import JsonObject
from caskline.surveys.models import Survey
from tests.support.factory import Factory
from tests.support.surveys import add_response, add_survey, build_question


def add_answered_survey(
    factory: Factory, question: JsonObject, answers: Sequence[object]
) -> Survey:
    survey = add_survey(factory, question)
    for answer in answers:
        add_response(factory, survey, answers={} if answer is None else {question["id"]: answer})
    return survey


def get_report(client: TestClient, survey: Survey, **params: str) -> Any:
    return client.get(f"/surveys/{survey.id}/report", params=params).json()


def get_option_counts(breakdown: JsonObject) -> list[tuple[str, int]]:
    return [(each["option"], each["count"]) for each in breakdown["optionCounts"]]


def test_every_option_is_counted_in_order(factory: Factory, rep_client: TestClient) -> None:
    survey = add_answered_survey(factory, build_question("single_choice"), ["Bottom", "Top", "Top"])

    [breakdown] = get_report(rep_client, survey)["questions"]

    assert get_option_counts(breakdown) == [("Top", 2), ("Eye level", 0), ("Bottom", 1)]


def test_a_multi_choice_answer_counts_for_each_option(
    factory: Factory, rep_client: TestClient
) -> None:
    answers = [["Top", "Bottom"], ["Top"]]
    survey = add_answered_survey(factory, build_question("multi_choice"), answers)

    [breakdown] = get_report(rep_client, survey)["questions"]

    assert breakdown["answerCount"] == 2
    assert get_option_counts(breakdown) == [("Top", 2), ("Eye level", 0), ("Bottom", 1)]


def test_a_number_summary_ignores_skipped_answers(factory: Factory, rep_client: TestClient) -> None:
    survey = add_answered_survey(factory, build_question("number"), [0, 2, 10, None])

    [breakdown] = get_report(rep_client, survey)["questions"]

    assert breakdown["numberSummary"] == {"minimum": 0, "median": 2, "mean": 4, "maximum": 10}


def test_text_answers_are_listed_newest_first(factory: Factory, rep_client: TestClient) -> None:
    survey = add_answered_survey(factory, build_question("text"), ["First", None, "Second"])

    [breakdown] = get_report(rep_client, survey)["questions"]

    assert [answer["value"] for answer in breakdown["recentAnswers"]] == ["Second", "First"]


def test_a_removed_question_keeps_its_answers(factory: Factory, admin_client: TestClient) -> None:
    survey = add_answered_survey(factory, build_question("text"), ["Kept"])
    admin_client.patch(f"/surveys/{survey.id}", json={"questions": [build_question("number")]})

    breakdowns = get_report(admin_client, survey)["questions"]

    assert [(each["isRemoved"], each["answerCount"]) for each in breakdowns] == [
        (False, 0),
        (True, 1),
    ]


def test_dates_are_in_the_markets_time_zone(factory: Factory, rep_client: TestClient) -> None:
    survey = add_survey(factory)
    add_response(factory, survey, submitted_at=datetime(2024, 5, 2, 4, 30, tzinfo=UTC))
    add_response(factory, survey, submitted_at=datetime(2024, 5, 1, 4, 30, tzinfo=UTC))
    add_response(factory, survey, submitted_at=datetime(2024, 5, 1, 4, 45, tzinfo=UTC))

    report = get_report(rep_client, survey, startDate="2024-05-01", endDate="2024-05-01")

    assert report["responseCount"] == 1


def test_the_market_filter_narrows_responses_and_eligible_accounts(
    factory: Factory, admin_client: TestClient
) -> None:
    survey = add_survey(factory, market_ids=[])
    add_response(factory, survey)
    add_response(factory, survey, factory.create_account(market_id=factory.create_market().id))

    report = get_report(admin_client, survey, marketId=str(factory.market.id))

    assert (report["responseCount"], report["eligibleAccountCount"]) == (1, 1)


def test_a_rep_sees_no_response_from_another_market(
    factory: Factory, rep_client: TestClient
) -> None:
    survey = add_survey(factory, market_ids=[])
    add_response(factory, survey, factory.create_account(market_id=factory.create_market().id))

    assert get_report(rep_client, survey)["responseCount"] == 0


def test_the_export_has_a_column_per_question(factory: Factory, rep_client: TestClient) -> None:
    survey = add_answered_survey(factory, build_question("multi_choice"), [["Top", "Bottom"]])

    response = rep_client.get(f"/surveys/{survey.id}/export", params={"format": "csv"})

    [row] = csv.DictReader(response.content.decode("utf-8-sig").splitlines())
    assert (row["Sales rep"], row["Where is it?"]) == (factory.rep.name, "Top; Bottom")
