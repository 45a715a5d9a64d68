from uuid import UUID

from sqlalchemy.orm import Session

from caskline.accounts.models import Tier
from caskline.orgs.service import get_org


def get_visit_intervals(session: Session, org_id: UUID) -> dict[Tier, int]:
    """Return the days after which an account of each tier is overdue for a visit."""
    org = get_org(session, org_id)
    return {
        Tier.A: org.visit_interval_days_a,
        Tier.B: org.visit_interval_days_b,
        Tier.C: org.visit_interval_days_c,
    }
