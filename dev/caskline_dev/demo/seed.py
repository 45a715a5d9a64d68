"""Runs each area's seeding step. A step may use what the steps above it created."""

from collections.abc import Callable
from random import Random

from sqlalchemy import text
from sqlalchemy.orm import Session

from caskline.accounts.suppliers import refresh_supplier_ids
from caskline.orgs.service import create_org
from caskline_dev.demo.accounts import seed_accounts
from caskline_dev.demo.admin import seed_admin
from caskline_dev.demo.calls import seed_calls
from caskline_dev.demo.catalog import seed_catalog
from caskline_dev.demo.context import Demo
from caskline_dev.demo.documents import seed_documents
from caskline_dev.demo.insights import seed_insights
from caskline_dev.demo.notifications import seed_notifications
from caskline_dev.demo.objectives import seed_objectives
from caskline_dev.demo.plans import seed_plans
from caskline_dev.demo.sales import seed_sales
from caskline_dev.demo.shelves import seed_shelves
from caskline_dev.demo.surveys import seed_surveys
from caskline_dev.demo.team import seed_empty_org, seed_team
from caskline_dev.demo.visits import seed_visits

STEPS: list[Callable[[Demo], None]] = [
    seed_team,
    seed_catalog,
    seed_accounts,
    seed_visits,
    seed_sales,
    seed_shelves,
    seed_plans,
    seed_calls,
    seed_documents,
    seed_objectives,
    seed_surveys,
    seed_notifications,
    seed_admin,
    # Last, because it reads sales, visits, shelf photos and objectives.
    seed_insights,
]


def seed_demo(session: Session) -> None:
    demo = Demo(session, create_org(session, "Heartland Brands"))
    for step in STEPS:
        demo.random = Random(step.__name__)
        step(demo)
        session.flush()
    session.execute(text("ANALYZE"))
    refresh_supplier_ids(session, demo.org.id)
    seed_empty_org(session)
