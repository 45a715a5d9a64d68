"""The brands and accounts with the most cases, and those that lost the most against last year."""

from collections import defaultdict
from collections.abc import Callable
from uuid import UUID

import numpy as np

from caskline.dashboards.measures.sales import SalesScan
from caskline.dashboards.records import Values
from caskline.dashboards.schemas import RANKING_LENGTH, AccountSalesRank, BrandSales, Dimension

# Floating-point sums of equal volumes can differ by far less than this many cases.
CASE_TOLERANCE = 1e-6

# Takes this year's and last year's cases and returns the values to rank by.
Score = Callable[[Values, Values], Values]


def score_volume(cases: Values, _last_year_cases: Values) -> Values:
    return cases


def score_decline(cases: Values, last_year_cases: Values) -> Values:
    return np.where(last_year_cases > 0, last_year_cases - cases, 0)


def list_highest_indexes(scores: Values) -> list[int]:
    positive = np.flatnonzero(scores > CASE_TOLERANCE)
    return [int(index) for index in positive[np.argsort(-scores[positive])][:RANKING_LENGTH]]


def rank_brands(scan: SalesScan, score: Score) -> list[BrandSales]:
    def sum_by_brand(cases_by_product: Values) -> dict[str, float]:
        sums: defaultdict[str, float] = defaultdict(float)
        for line, line_cases in scan.products.sum_by_line(cases_by_product):
            sums[line.brand] += line_cases
        return sums

    cases_by_brand = sum_by_brand(scan.cases_by_product)
    names = list(cases_by_brand)
    cases = np.array(list(cases_by_brand.values()))
    last_year_cases = np.array(list(sum_by_brand(scan.last_year_cases_by_product).values()))
    return [
        BrandSales(name=names[index], cases=cases[index], last_year_cases=last_year_cases[index])
        for index in list_highest_indexes(score(cases, last_year_cases))
    ]


def rank_accounts(scan: SalesScan, score: Score) -> list[AccountSalesRank]:
    columns = scan.by_account.concatenate()
    cases, last_year_cases = columns["cases"], columns["last_year_cases"]
    ids = {
        index: scan.account_ids[index]
        for index in list_highest_indexes(score(cases, last_year_cases))
    }
    names = scan.context.load_names(Dimension.ACCOUNT, ids.values())
    return [
        AccountSalesRank(
            id=UUID(account_id),
            name=names[account_id],
            cases=cases[index],
            last_year_cases=last_year_cases[index],
        )
        for index, account_id in ids.items()
        if account_id in names
    ]
