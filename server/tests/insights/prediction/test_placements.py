from typing import Any

import pytest

from caskline.insights.prediction.placements import recommend_placements
from tests.insights.prediction.histories import Line, create_history, list_orders


def list_market_lines() -> list[Line]:
    """Three bars buy tequila and mezcal; six stores buy vodka and rum."""
    baskets = {f"bar{index}": ["tequila", "mezcal"] for index in range(3)}
    baskets |= {f"store{index}": ["vodka", "rum"] for index in range(6)}
    return [
        line
        for account_id, product_ids in baskets.items()
        for product_id in product_ids
        for line in list_orders(account_id, product_id, every=30)
    ]


def recommend_for(account_id: str, lines: list[Line]) -> dict[str, dict[str, Any]]:
    history = create_history(lines)
    return {
        history.products["product_id"][row["product"]]: row
        for row in recommend_placements(history, 5).iter_rows(named=True)
        if history.account_ids[row["account"]] == account_id
    }


def test_similar_accounts_outweigh_popularity() -> None:
    lines = [*list_market_lines(), *list_orders("cantina", "tequila")]

    assert next(iter(recommend_for("cantina", lines))) == "mezcal"


def test_product_bought_long_ago_is_not_new() -> None:
    lines = [
        *list_market_lines(),
        *list_orders("cantina", "tequila"),
        ("cantina", "mezcal", 600, 1),
    ]

    assert "mezcal" not in recommend_for("cantina", lines)


def test_recommendation_cites_its_peers() -> None:
    lines = [*list_market_lines(), *list_orders("cantina", "tequila")]

    mezcal = recommend_for("cantina", lines)["mezcal"]

    assert (mezcal["peer_buyer_count"], mezcal["peer_count"]) == (3, 3)
    assert mezcal["peer_monthly_cases"] == pytest.approx(1)


def test_only_account_gets_no_recommendation() -> None:
    assert recommend_for("cantina", list_orders("cantina", "tequila", first_age=600)) == {}


def test_training_survives_months_without_sales() -> None:
    lines = [("old", "rum", 700, 1.0), *list_market_lines(), *list_orders("cantina", "tequila")]

    assert "mezcal" in recommend_for("cantina", lines)
