from sqlalchemy import func, select
from sqlalchemy.orm import Session

from benchmarks.reference_org import generate_org
from caskline.sales.models import Depletion
from caskline.shelves.models import Detection
from caskline.visits.models import Visit


def test_generator_fits_the_schema_at_a_thousandth_of_its_size(session: Session) -> None:
    generate_org(account_count=50)

    row_counts = [
        session.scalar(select(func.count()).select_from(model))
        for model in (Visit, Detection, Depletion)
    ]

    assert row_counts == [500, 3000, 5000]
