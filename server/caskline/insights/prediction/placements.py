"""The probability that an account starts buying a product in the next 45 days."""

import numpy as np
import polars as pl

from caskline.insights.prediction.history import PurchaseHistory
from caskline.insights.prediction.placement_features import Snapshot, sample_accounts
from caskline.insights.prediction.regression import (
    Correction,
    fit_correction,
    predict_probabilities,
)

# A longer horizon ends the training data earlier, which costs more accuracy than it gains.
HORIZON_DAYS = 45
MIN_TRAINING_HISTORY_DAYS = 120
SNAPSHOT_STEP_DAYS = 45
MAX_SNAPSHOT_COUNT = 6
TRAINING_ACCOUNT_COUNT = 400
BATCH_SIZE = 500
PENALTY = 50

RECOMMENDATION_SCHEMA = pl.Schema(
    {
        "account": pl.Int32(),
        "product": pl.Int32(),
        "probability": pl.Float64(),
        "peer_count": pl.Int64(),
        "peer_buyer_count": pl.Int64(),
        "peer_monthly_cases": pl.Float64(),
    }
)


def recommend_placements(history: PurchaseHistory, count_per_account: int) -> pl.DataFrame:
    """Return each account's likeliest new products, best first, as `RECOMMENDATION_SCHEMA`."""
    frames = [RECOMMENDATION_SCHEMA.to_frame()]
    if history.purchases.is_empty():
        return frames[0]
    correction = _train_correction(history)
    snapshot = Snapshot(history, history.last_day)
    account_count = len(history.account_ids)
    for start in range(0, account_count, BATCH_SIZE):
        candidates = snapshot.list_candidates(
            np.arange(start, min(start + BATCH_SIZE, account_count))
        )
        best = (
            pl.DataFrame(
                {
                    "account": candidates.accounts,
                    "product": candidates.products,
                    "probability": predict_probabilities(candidates.examples, correction),
                }
            )
            .sort("account", "probability", "product", descending=[False, True, False])
            .group_by("account", maintain_order=True)
            .head(count_per_account)
        )
        peers = snapshot.describe_peers(best["account"].to_numpy(), best["product"].to_numpy())
        frames.append(best.hstack(peers).cast(RECOMMENDATION_SCHEMA))
    return pl.concat(frames)


def _train_correction(history: PurchaseHistory) -> Correction | None:
    earliest_day = history.first_day + MIN_TRAINING_HISTORY_DAYS
    days = range(history.last_day - HORIZON_DAYS, earliest_day, -SNAPSHOT_STEP_DAYS)
    product_count = history.products.height
    batches = []
    for day in days[:MAX_SNAPSHOT_COUNT]:
        snapshot = Snapshot(history, day)
        candidates = snapshot.list_candidates(
            sample_accounts(snapshot.active_accounts, TRAINING_ACCOUNT_COUNT)
        )
        later = history.purchases.filter(pl.col("day").is_between(day + 1, day + HORIZON_DAYS))
        bought_pairs = later["account"].cast(pl.Int64) * product_count + later["product"]
        candidate_pairs = candidates.accounts * product_count + candidates.products
        batches.append((candidates.examples, np.isin(candidate_pairs, bought_pairs.to_numpy())))
    return fit_correction(batches, PENALTY)
