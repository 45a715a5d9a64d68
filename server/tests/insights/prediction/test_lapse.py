import numpy as np

from caskline.insights.prediction.history import PurchaseHistory
from caskline.insights.prediction.lapse import predict_lapse_risks
from tests.insights.prediction.histories import Line, create_history, list_orders


def predict_by_id(
    history: PurchaseHistory, through_days: list[int] | None = None
) -> dict[str, float]:
    days = None if through_days is None else np.array(through_days, dtype=np.int32)
    return {
        history.account_ids[account]: risk
        for account, risk in predict_lapse_risks(history, days).iter_rows()
    }


def test_weekly_buyer_on_schedule_has_a_low_risk() -> None:
    risks = predict_by_id(create_history(list_orders("steady", "gin", every=7)))

    assert risks["steady"] < 0.05


def test_weekly_buyer_idle_for_seven_weeks_has_a_high_risk() -> None:
    risks = predict_by_id(create_history(list_orders("idle", "gin", every=7, last_age=49)))

    assert risks["idle"] > 0.7


def test_single_recent_order_is_riskier_than_a_habit() -> None:
    risks = predict_by_id(create_history([("once", "gin", 0, 1), *list_orders("steady", "gin")]))

    assert risks["steady"] < risks["once"] < 1


def test_days_after_the_accounts_through_day_are_not_idle_days() -> None:
    history = create_history(list_orders("late_file", "gin", every=7, last_age=49))

    assert predict_by_id(history, [history.last_day - 49])["late_file"] < 0.05


def test_model_learns_that_a_small_last_order_precedes_a_lapse() -> None:
    lines: list[Line] = []
    for index in range(200):
        last_age = 70 + index
        lines += list_orders(f"lapsed{index}", "gin", first_age=500, last_age=last_age + 14)
        lines.append((f"lapsed{index}", "gin", last_age, 0.1))
    lines += list_orders("usual", "gin", first_age=500)
    lines += [*list_orders("small", "gin", first_age=500, last_age=14), ("small", "gin", 0, 0.1)]

    risks = predict_by_id(create_history(lines))

    assert risks["small"] > 3 * risks["usual"]


def test_fully_returned_order_is_no_purchase() -> None:
    assert predict_by_id(create_history([("store", "gin", 5, 1), ("store", "gin", 5, -1)])) == {}
