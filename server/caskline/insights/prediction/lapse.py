"""The probability that an account places no order in the next 60 days."""

import math

import numpy as np
import polars as pl
from numpy.typing import NDArray
from scipy.ndimage import uniform_filter1d
from scipy.special import expit, log_ndtr, logit

from caskline.insights.prediction.history import PurchaseHistory
from caskline.insights.prediction.regression import (
    Examples,
    FloatArray,
    fit_correction,
    predict_probabilities,
)

HORIZON_DAYS = 60
YEAR_DAYS = 364  # Whole weeks, so that weekdays line up.
MIN_ORDER_COUNT = 3
MAX_IDLE_DAYS = 90
MIN_TRAINING_HISTORY_DAYS = 120
SNAPSHOT_STEP_DAYS = 21
MAX_SNAPSHOT_COUNT = 18
PENALTY = 60

# Assumed for an account with a single order.
DEFAULT_INTERVAL_DAYS = 90
# Orders are more evenly spaced than a Poisson process, so an empty window is rarer than in one.
REGULARITY = 1.25
# Log-odds that an account which is not late has stopped buying (about 2%).
STOPPED_LOGIT = -4
# Prior on the standard deviation of log intervals, and its weight in intervals.
PRIOR_SPREAD, PRIOR_SPREAD_WEIGHT = 0.5, 4


def predict_lapse_risks(
    history: PurchaseHistory, through_days: NDArray[np.int32] | None = None
) -> pl.DataFrame:
    """Return `account` and `lapse_risk` for every account with a purchase.

    `through_days` holds, per account, the last day for which its orders are known; the default is
    `history.last_day`. The model trains on earlier snapshots of `history`. Accounts that do not buy
    regularly, which it does not train on, get the rule's probability.
    """
    frames = [pl.DataFrame(schema={"account": pl.Int32, "lapse_risk": pl.Float64})]
    if history.purchases.is_empty():
        return frames[0]
    if through_days is None:
        through_days = np.full(len(history.account_ids), history.last_day, dtype=np.int32)
    orders = history.purchases.group_by("account", "day", maintain_order=True).agg(
        pl.col("cases").sum(), line_count=pl.len()
    )
    activity = _compute_activity_index(orders, history)

    batches = []
    for day in _list_snapshot_days(history):
        accounts = _summarize_accounts(history, orders, day).filter("is_regular")
        accounts = accounts.filter(through_days[accounts["account"]] >= day + HORIZON_DAYS)
        examples = _build_examples(accounts, activity, day - history.first_day)
        batches.append((examples, _label_lapses(accounts, orders, day)))
    correction = fit_correction(batches, PENALTY)

    for day in np.unique(through_days).tolist():
        accounts = _summarize_accounts(history, orders, day)
        accounts = accounts.filter(through_days[accounts["account"]] == day)
        examples = _build_examples(accounts, activity, day - history.first_day)
        risks = np.where(
            accounts["is_regular"].to_numpy(),
            predict_probabilities(examples, correction),
            predict_probabilities(examples, None),
        )
        frames.append(accounts.select("account", lapse_risk=pl.Series(risks)))
    return pl.concat(frames).sort("account")


def _list_snapshot_days(history: PurchaseHistory) -> range:
    earliest_day = history.first_day + MIN_TRAINING_HISTORY_DAYS
    days = range(history.last_day - HORIZON_DAYS, earliest_day, -SNAPSHOT_STEP_DAYS)
    return days[:MAX_SNAPSHOT_COUNT]


def _label_lapses(accounts: pl.DataFrame, orders: pl.DataFrame, day: int) -> NDArray[np.bool_]:
    later_orders = orders.filter(pl.col("day").is_between(day + 1, day + HORIZON_DAYS))
    return ~np.isin(accounts["account"].to_numpy(), later_orders["account"].to_numpy())


def _compute_activity_index(orders: pl.DataFrame, history: PurchaseHistory) -> FloatArray:
    """Return all accounts' orders per day relative to their mean, from the first day.

    The index extends `HORIZON_DAYS` past the history with last year's values. It is clipped so
    that a distributor joining or leaving the data is not mistaken for a season.
    """
    day_count = history.last_day - history.first_day + 1
    counts = np.bincount(orders["day"].to_numpy() - history.first_day, minlength=day_count)
    smoothed = uniform_filter1d(counts.astype(np.float64), size=28)
    index = (smoothed / smoothed.mean()).clip(0.7, 1.4)
    has_last_year = day_count >= YEAR_DAYS
    forecast = index[-YEAR_DAYS:][:HORIZON_DAYS] if has_last_year else np.ones(HORIZON_DAYS)
    return np.concatenate([index, forecast])


def _summarize_accounts(history: PurchaseHistory, orders: pl.DataFrame, day: int) -> pl.DataFrame:
    age = day - pl.col("day")
    intervals = pl.col("day").diff()

    def compute_decay(half_life: int) -> pl.Expr:
        return (age * (-math.log(2) / half_life)).exp()

    by_order = (
        orders.filter(age >= 0)
        .group_by("account")
        .agg(
            order_count=pl.len(),
            is_regular=((age < 365).sum() >= MIN_ORDER_COUNT) & (age.min() < MAX_IDLE_DAYS),
            idle_days=age.min(),
            tenure_days=age.max(),
            orders_30=compute_decay(30).sum(),
            orders_120=compute_decay(120).sum(),
            orders_360=compute_decay(360).sum(),
            lines_120=(compute_decay(120) * pl.col("line_count")).sum(),
            mean_interval=intervals.mean().fill_null(DEFAULT_INTERVAL_DAYS),
            max_interval=intervals.max().fill_null(DEFAULT_INTERVAL_DAYS),
            log_interval=intervals.log().mean().fill_null(np.log(DEFAULT_INTERVAL_DAYS)),
            log_interval_variance=intervals.log().var().fill_null(0),
            mean_line_count=pl.col("line_count").mean(),
            last_line_ratio=pl.col("line_count").last() / pl.col("line_count").mean(),
            last_cases_ratio=pl.col("cases").last() / pl.col("cases").mean(),
        )
    )
    by_product = (
        history.purchases.filter(age.is_between(0, 364))
        .with_columns(age=age, weight=compute_decay(180))
        .group_by("account", "product")
        .agg(pl.col("weight").sum(), count=pl.len(), first_age=pl.col("age").max())
        .group_by("account")
        .agg(
            top_product_orders_180=pl.col("weight").max(),
            repeat_lines_180=(pl.col("weight") * (1 - 1 / pl.col("count"))).sum(),
            new_product_count=(pl.col("first_age") < 90).sum(),
        )
    )
    return by_order.join(by_product, on="account", how="left").fill_null(0).sort("account")


def _build_examples(accounts: pl.DataFrame, activity: FloatArray, day_index: int) -> Examples:
    """Build features as of `day_index`, an index into `activity`."""
    column = {name: accounts[name].to_numpy().astype(np.float64) for name in accounts.columns}
    season = activity[day_index + 1 : day_index + 1 + HORIZON_DAYS].mean()
    observed_days = (column["tenure_days"] + column["mean_interval"] / 2).astype(int)

    def compute_rate(name: str, half_life: int) -> FloatArray:
        """Divide a decayed count by the equally decayed activity of the days observed."""
        weights = 0.5 ** (np.arange(day_index + 1) / half_life)
        exposure = np.cumsum(activity[day_index::-1] * weights)
        # A history shorter than one interval still counts as one interval of exposure.
        exposure_days = exposure[np.minimum(observed_days, day_index)]
        minimum_days = np.minimum(column["mean_interval"], half_life)
        return np.asarray(column[name] / np.maximum(exposure_days, minimum_days))

    order_rate = compute_rate("orders_120", 120) * season
    lateness = column["idle_days"] / column["mean_interval"]
    stopped = expit(STOPPED_LOGIT + np.maximum(lateness - 1, 0))
    rule_risk = stopped + (1 - stopped) * np.exp(-REGULARITY * HORIZON_DAYS * order_rate)

    # The same probability if intervals are log-normal, given the days already idle.
    degrees_of_freedom = np.maximum(column["order_count"] - 2, 0)
    spread = np.sqrt(
        (
            column["log_interval_variance"] * degrees_of_freedom
            + PRIOR_SPREAD**2 * PRIOR_SPREAD_WEIGHT
        )
        / (degrees_of_freedom + PRIOR_SPREAD_WEIGHT)
    )

    def compute_log_survival(days: FloatArray) -> FloatArray:
        return np.asarray(log_ndtr((column["log_interval"] - np.log(days)) / spread))

    renewal_risk = np.exp(
        compute_log_survival(column["idle_days"] + HORIZON_DAYS * season)
        - compute_log_survival(column["idle_days"] + 0.5)
    )

    positive_features = [
        order_rate,
        compute_rate("orders_360", 360) * season,
        compute_rate("orders_30", 30) + 1e-3,
        compute_rate("lines_120", 120),
        compute_rate("top_product_orders_180", 180) + 1e-6,
        compute_rate("repeat_lines_180", 180) + 1e-3,
        column["order_count"] / (day_index + 1),
        column["idle_days"] + 1,
        lateness + 1,
        column["max_interval"],
        column["mean_line_count"],
        column["last_line_ratio"],
        column["last_cases_ratio"],
        column["new_product_count"] + 1,
    ]
    return Examples(
        features=np.column_stack(
            [*np.log(positive_features), spread, logit(renewal_risk.clip(0.005, 0.995))]
        ),
        rule_logits=logit(rule_risk.clip(1e-4, 1 - 1e-4)),
    )
