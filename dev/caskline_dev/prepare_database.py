"""Creates and migrates the development database, and seeds it once."""

import sys
from typing import Annotated

import psycopg
import typer

from caskline.core.database import begin_transaction, get_database_url
from caskline.core.jobs import celery_app
from caskline.orgs.service import list_org_ids
from caskline_dev.database import create_database_if_missing, drop_database, migrate_database
from caskline_dev.demo.seed import seed_demo
from caskline_dev.environment import apply_dev_defaults


def prepare_database(
    reset: Annotated[bool, typer.Option("--reset", help="Drop the database first.")] = False,
    demo: Annotated[bool, typer.Option(help="Seed the demo orgs into an empty database.")] = True,
) -> None:
    apply_dev_defaults()
    try:
        if reset:
            drop_database()
        create_database_if_missing()
    except psycopg.Error as error:
        url = get_database_url().set(drivername="postgresql")
        reason = str(error).splitlines()[0].rpartition(": ")[2].strip()
        sys.exit(
            f"Cannot use {url} ({reason}): start PostgreSQL, or set DATABASE_URL to a server "
            "and a user that can create databases."
        )
    migrate_database()
    declare_job_queue()
    with begin_transaction() as session:
        if demo and not list_org_ids(session):
            seed_demo(session)


def declare_job_queue() -> None:
    """Create the PostgreSQL broker's tables now; processes that start together would race to."""
    with celery_app.connection_for_write() as connection:
        celery_app.amqp.queues[celery_app.conf.task_default_queue](connection).declare()


if __name__ == "__main__":
    typer.run(prepare_database)
