"""Fixed-window rate limits, kept in PostgreSQL so that every API process shares them."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from caskline.auth.models import RateLimitWindow
from caskline.auth.tokens import hash_token
from caskline.core.clock import get_current_time
from caskline.core.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    def consume(self, session: Session, subject: str) -> None:
        """Count an attempt or raise RateLimitedError.

        Commits `session`, so that the attempt counts even if the request then fails.
        """
        now = get_current_time()
        has_expired = RateLimitWindow.expires_at <= now
        attempt_count, expires_at = session.execute(
            insert(RateLimitWindow)
            .values(key_hash=self._hash(subject), attempt_count=1, expires_at=now + self.window)
            .on_conflict_do_update(
                index_elements=[RateLimitWindow.key_hash],
                set_={
                    "attempt_count": case(
                        (has_expired, 1), else_=RateLimitWindow.attempt_count + 1
                    ),
                    "expires_at": case(
                        (has_expired, now + self.window), else_=RateLimitWindow.expires_at
                    ),
                },
            )
            .returning(RateLimitWindow.attempt_count, RateLimitWindow.expires_at)
        ).one()
        session.commit()
        if attempt_count > self.max_attempts:
            raise RateLimitedError(math.ceil((expires_at - now).total_seconds()))

    def refund(self, session: Session, subject: str) -> None:
        """Stop counting one attempt, which succeeded."""
        session.execute(
            update(RateLimitWindow)
            .where(RateLimitWindow.key_hash == self._hash(subject))
            .values(attempt_count=RateLimitWindow.attempt_count - 1)
        )

    def reset(self, session: Session, subject: str) -> None:
        session.execute(
            delete(RateLimitWindow).where(RateLimitWindow.key_hash == self._hash(subject))
        )

    def _hash(self, subject: str) -> str:
        return hash_token(f"{self.name}:{subject}")


PASSWORD_ATTEMPTS_PER_EMAIL = RateLimit("password-email", 10, timedelta(minutes=15))
PASSWORD_ATTEMPTS_PER_IP = RateLimit("password-ip", 100, timedelta(minutes=15))
RESET_REQUESTS_PER_EMAIL = RateLimit("reset-email", 5, timedelta(hours=1))
RESET_REQUESTS_PER_IP = RateLimit("reset-ip", 50, timedelta(hours=1))


def delete_expired_windows(session: Session) -> None:
    session.execute(delete(RateLimitWindow).where(RateLimitWindow.expires_at < get_current_time()))
