"""Candidate insights, their scores, and the choice among them."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from caskline.insights.facts import Facts
from caskline.insights.models import MAX_INSIGHTS_PER_ACCOUNT, InsightCode

# The expected cases a month that score 0.5. It sets the scale of scores, not their order.
HALF_SCORE_CASES = 1.0
MAX_INSIGHTS_PER_CODE = 2

InsightKey = tuple[UUID, InsightCode, str]


@dataclass(frozen=True)
class Candidate:
    account_id: UUID
    facts: Facts
    score: float

    @property
    def code(self) -> InsightCode:
        return InsightCode(self.facts.code)

    @property
    def key(self) -> InsightKey:
        return self.account_id, self.code, self.facts.get_fingerprint()


def compute_score(likelihood: float, monthly_cases: float) -> float:
    """Map the expected cases a month, `likelihood` times `monthly_cases`, onto 0 to 1."""
    expected_cases = likelihood * max(monthly_cases, 0)
    return round(expected_cases / (expected_cases + HALF_SCORE_CASES), 4)


def select_best(candidates: Iterable[Candidate], resolved_keys: set[InsightKey]) -> list[Candidate]:
    """Return each account's best unresolved candidates, with no kind crowding out the rest."""
    account_counts: Counter[UUID] = Counter()
    code_counts: Counter[tuple[UUID, InsightCode]] = Counter()
    selected = []
    for candidate in sorted(candidates, key=lambda item: (-item.score, item.key)):
        account_id, code = candidate.account_id, candidate.code
        if (
            candidate.key not in resolved_keys
            and account_counts[account_id] < MAX_INSIGHTS_PER_ACCOUNT
            and code_counts[account_id, code] < MAX_INSIGHTS_PER_CODE
        ):
            account_counts[account_id] += 1
            code_counts[account_id, code] += 1
            selected.append(candidate)
    return selected
