"""Candidate placements and their features, as they were on one day of a purchase history."""

from dataclasses import dataclass

import numpy as np
import polars as pl
from numpy.typing import NDArray
from scipy.sparse import csr_array
from scipy.special import logit

from caskline.insights.prediction.history import PurchaseHistory
from caskline.insights.prediction.regression import Examples

Matrix = NDArray[np.float32]
IndexArray = NDArray[np.intp]

RECENT_DAYS = 90
# Products that an account buys in its first days in the data were not new to it.
WARM_UP_DAYS = 30
CANDIDATE_COUNT = 100
# Accounts are compared with a sample of this size, which keeps time and memory linear.
MAX_REFERENCE_ACCOUNT_COUNT = 1500
SIMILARITY_EXPONENT = 3
PEER_COUNT = 10
# The rule: an account takes a product with this fraction of its neighbours' recent buying.
RULE_CONVERSION_RATE = 0.3


@dataclass(frozen=True)
class Candidates:
    """Pairs of an account and a product that it has never bought."""

    accounts: IndexArray
    products: IndexArray
    examples: Examples


def sample_accounts(accounts: IndexArray, max_count: int) -> IndexArray:
    """Return at most `max_count` of `accounts`, evenly spaced, so that runs are repeatable."""
    if len(accounts) <= max_count:
        return accounts
    return accounts[np.linspace(0, len(accounts) - 1, max_count).astype(np.intp)]


class Snapshot:
    """Account-by-product matrices of the purchases made up to `day`."""

    def __init__(self, history: PurchaseHistory, day: int) -> None:
        self._shape = (len(history.account_ids), history.products.height)
        self._pairs = _summarize_pairs(history, day)
        first_age, last_age = pl.col("first_age"), pl.col("last_age")
        self._ever_bought = self._build_matrix(pl.lit(1))
        self._assortment = self._build_matrix(last_age < 365)
        recent = self._build_matrix(last_age < RECENT_DAYS)
        self.active_accounts = np.flatnonzero(recent.sum(axis=1))
        self._references = sample_accounts(self.active_accounts, MAX_REFERENCE_ACCOUNT_COUNT)

        def build_reference_matrix(value: pl.Expr) -> csr_array:
            return self._build_matrix(value)[self._references]

        def build_adoption_matrix(start_age: int, end_age: int) -> csr_array:
            is_in_window = first_age.is_between(start_age, end_age, closed="left")
            return self._build_matrix(pl.col("is_adoption") & is_in_window)

        adoptions_90, adoptions_365 = build_adoption_matrix(0, 90), build_adoption_matrix(0, 365)
        self._buyers = self._ever_bought[self._references]
        self._recent = recent[self._references]
        self._recency = build_reference_matrix((last_age * (-np.log(2) / 30)).exp())
        self._recent_cases = build_reference_matrix(pl.col("recent_cases")).toarray()
        self._adoptions_90 = adoptions_90[self._references]
        self._adoptions_365 = adoptions_365[self._references]

        reference_count = len(self._references)
        buyer_counts = self._assortment[self._references].sum(axis=0)
        self._rarity = np.log((reference_count + 2) / (buyer_counts + 1)).astype(np.float32)
        self._reference_profiles = self._build_profiles(self._references)
        self._groupings = _build_groupings(history, day)

        non_buyer_counts = reference_count - self._buyers.sum(axis=0)

        def compute_adoption_rates(adoptions: csr_array) -> Matrix:
            counts = adoptions.sum(axis=0)
            return np.asarray(counts / (counts + non_buyer_counts + 5))

        self._product_features = [
            self._recent.sum(axis=0) / (reference_count + 1),
            build_reference_matrix(last_age < 30).sum(axis=0) / (reference_count + 1),
            compute_adoption_rates(self._adoptions_90),
            compute_adoption_rates(build_adoption_matrix(0, 30)[self._references]),
            compute_adoption_rates(self._adoptions_365),
            self._compute_product_maximum(first_age.clip(0, 180) / 180),
            self._compute_product_maximum((last_age * (-np.log(2) / 30)).exp()),
        ]
        tenure_days = self._build_matrix(first_age).max(axis=1).toarray()
        self._account_features = [
            adoptions_365.sum(axis=1) / (tenure_days - WARM_UP_DAYS).clip(30, 365),
            adoptions_90.sum(axis=1) / 90,
            self._assortment.sum(axis=1) / 100,
        ]

    def list_candidates(self, accounts: IndexArray) -> Candidates:
        """Return, per account, the products that its neighbours bought most recently."""
        weights = self._compute_similarities(accounts) ** SIMILARITY_EXPONENT
        weights /= weights.sum(axis=1, keepdims=True) + 1e-30
        recent_share = weights @ self._recent
        recency = weights @ self._recency
        non_buyer_share = (1 - weights @ self._buyers).clip(0)

        def compute_adoption_rates(adoptions: csr_array) -> Matrix:
            share = weights @ adoptions
            return np.asarray(share / (share + non_buyer_share + 0.02))

        is_eligible = (self._ever_bought[accounts].toarray() == 0) & (recent_share > 0)
        priority = np.where(is_eligible, recency + compute_adoption_rates(self._adoptions_90), 0)
        top_products = np.argsort(-priority, axis=1, kind="stable")[:, :CANDIDATE_COUNT]
        rows, ranks = np.nonzero(np.take_along_axis(is_eligible, top_products, axis=1))
        products = top_products[rows, ranks]

        pair_features = [
            recent_share,
            recency,
            compute_adoption_rates(self._adoptions_90),
            compute_adoption_rates(self._adoptions_365),
        ]
        columns = [
            *(feature[rows, products] for feature in pair_features),
            *(feature[products] for feature in self._product_features),
            *(feature[accounts[rows]] for feature in self._account_features),
        ]
        # How much more of a brand, size or price band the account carries than its neighbours.
        assortment = self._assortment[accounts].toarray()
        neighbour_assortment = weights @ self._assortment[self._references]
        for groups in self._groupings:
            membership = csr_array((np.ones(len(groups), np.float32), (range(len(groups)), groups)))
            affinity = (assortment @ membership + 1) / (neighbour_assortment @ membership + 1)
            columns.append(affinity[rows, groups[products]])

        rule_probabilities = RULE_CONVERSION_RATE * recency[rows, products].astype(np.float64)
        examples = Examples(
            features=np.log(np.column_stack(columns).astype(np.float64) + 0.01),
            rule_logits=logit(rule_probabilities + 0.003),
        )
        return Candidates(accounts[rows], products, examples)

    def describe_peers(self, accounts: IndexArray, products: IndexArray) -> pl.DataFrame:
        """Return, per pair, how the account's most similar accounts bought the product lately."""
        unique_accounts, rows = np.unique(accounts, return_inverse=True)
        similarities = self._compute_similarities(unique_accounts)
        peers = np.argsort(-similarities, axis=1, kind="stable")[:, :PEER_COUNT]
        is_peer = (np.take_along_axis(similarities, peers, axis=1) > 0)[rows]
        cases = self._recent_cases[peers[rows], products[:, None]] * is_peer
        buyer_counts = (cases > 0).sum(axis=1)
        monthly_cases = cases.sum(axis=1) / np.maximum(buyer_counts, 1) * 30 / RECENT_DAYS
        return pl.DataFrame(
            {
                "peer_count": is_peer.sum(axis=1),
                "peer_buyer_count": buyer_counts,
                "peer_monthly_cases": monthly_cases.astype(np.float64),
            }
        )

    def _build_matrix(self, value: pl.Expr) -> csr_array:
        cells = self._pairs.select("account", "product", value=value.cast(pl.Float32))
        accounts, products, values = (
            series.to_numpy() for series in cells.filter(pl.col("value") > 0)
        )
        return csr_array((values, (accounts, products)), shape=self._shape)

    def _compute_product_maximum(self, value: pl.Expr) -> Matrix:
        return np.asarray(self._build_matrix(value).max(axis=0).toarray())

    def _build_profiles(self, accounts: IndexArray) -> Matrix:
        """Return unit vectors of the accounts' assortments, with rare products weighted up."""
        profiles = self._assortment[accounts].toarray() * self._rarity
        return np.asarray(profiles / (np.linalg.norm(profiles, axis=1, keepdims=True) + 1e-9))

    def _compute_similarities(self, accounts: IndexArray) -> Matrix:
        similarities = self._build_profiles(accounts) @ self._reference_profiles.T
        similarities[accounts[:, None] == self._references] = 0
        return similarities


def _summarize_pairs(history: PurchaseHistory, day: int) -> pl.DataFrame:
    age = pl.col("age")
    account_age = pl.col("first_age").max().over("account")
    return (
        history.purchases.with_columns(age=day - pl.col("day"))
        .filter(age >= 0)
        .group_by("account", "product")
        .agg(
            first_age=age.max(),
            last_age=age.min(),
            recent_cases=(pl.col("cases") * (age < RECENT_DAYS)).sum(),
        )
        .with_columns(is_adoption=account_age - pl.col("first_age") > WARM_UP_DAYS)
    )


def _build_groupings(history: PurchaseHistory, day: int) -> list[IndexArray]:
    """Return each product's group index under each way of grouping products."""
    prices = (
        history.purchases.filter(pl.col("day") <= day)
        .group_by("product")
        .agg(case_price=pl.col("amount").sum() / pl.col("cases").sum())
    )
    products = history.products.with_columns(product=pl.int_range(pl.len(), dtype=pl.Int32)).join(
        prices, on="product", how="left", maintain_order="left"
    )
    keys = {
        # A catalog without brands repeats the product's name, whose first word is the brand.
        "brand": pl.col("brand").str.extract(r"^(\S+)"),
        "product_line": pl.col("name").str.extract(r"^(\S+ ?\S*)"),
        "supplier": pl.col("supplier"),
        "size": pl.col("size_ml"),
        "supplier_and_size": pl.concat_str("supplier", "size_ml", separator="/"),
        "price_band": (pl.col("case_price").clip(1).log() * 3).floor(),
    }
    groups = products.select(
        key.cast(pl.String).fill_null("").rank("dense").alias(name) for name, key in keys.items()
    )
    return [series.to_numpy().astype(np.intp) for series in groups]
