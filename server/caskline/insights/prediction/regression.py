"""Logistic regression that corrects a rule instead of starting from nothing.

The rule's log-odds are a fixed offset and the weights are penalised towards zero, so the model
equals the rule without training data and departs from it only as far as the data supports.
"""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import minimize
from scipy.special import expit

FloatArray = NDArray[np.float64]

MIN_POSITIVE_COUNT = 5
# Bounds the effect of a feature value far outside the training range.
MAX_STANDARD_SCORE = 5


@dataclass(frozen=True)
class Examples:
    """One row of `features`, and the rule's log-odds, per example."""

    features: FloatArray
    rule_logits: FloatArray


@dataclass(frozen=True)
class Correction:
    means: FloatArray
    deviations: FloatArray
    weights: FloatArray


def fit_correction(
    batches: Sequence[tuple[Examples, NDArray[np.bool_]]], penalty: float
) -> Correction | None:
    """Fit on (examples, labels) batches; return None when either label is too rare to learn."""
    positive_count = sum(int(labels.sum()) for _, labels in batches)
    negative_count = sum(len(labels) for _, labels in batches) - positive_count
    if min(positive_count, negative_count) < MIN_POSITIVE_COUNT:
        return None

    features = np.concatenate([_join_columns(examples) for examples, _ in batches])
    offsets = np.concatenate([examples.rule_logits for examples, _ in batches])
    targets = np.concatenate([labels for _, labels in batches]).astype(np.float64)
    means, deviations = features.mean(axis=0), features.std(axis=0)
    deviations[deviations < 1e-6] = np.inf
    design = _build_design_matrix(features, means, deviations)

    def compute_loss_and_gradient(weights: FloatArray) -> tuple[float, FloatArray]:
        logits = offsets + design @ weights
        loss = np.logaddexp(0, logits).sum() - targets @ logits + penalty / 2 * weights @ weights
        return float(loss), design.T @ (expit(logits) - targets) + penalty * weights

    result = minimize(
        compute_loss_and_gradient, np.zeros(design.shape[1]), jac=True, method="L-BFGS-B"
    )
    return Correction(means, deviations, result.x)


def predict_probabilities(examples: Examples, correction: Correction | None) -> FloatArray:
    logits = examples.rule_logits
    if correction is not None:
        features = _join_columns(examples)
        design = _build_design_matrix(features, correction.means, correction.deviations)
        logits = logits + design @ correction.weights
    return np.asarray(expit(logits))


def _join_columns(examples: Examples) -> FloatArray:
    return np.column_stack([examples.features, examples.rule_logits])


def _build_design_matrix(
    features: FloatArray, means: FloatArray, deviations: FloatArray
) -> FloatArray:
    scores = ((features - means) / deviations).clip(-MAX_STANDARD_SCORE, MAX_STANDARD_SCORE)
    return np.column_stack([scores, np.ones(len(features))])
