from typing import Annotated
from uuid import UUID

import typer

from caskline.core.database import begin_transaction
from caskline.core.logs import redact_secrets
from caskline.core.nightly import nightly_jobs, run_nightly_jobs_for_org
from caskline.core.settings import get_settings
from caskline.domains import import_domain_modules
from caskline.operations.checks import SERVICE_CHECKS
from caskline.orgs.service import list_org_ids

commands = typer.Typer()


@commands.command()
def run_nightly_jobs(
    org_id: Annotated[UUID | None, typer.Option(help="Run them for this org only.")] = None,
) -> None:
    """Run the nightly jobs now, in this process."""
    import_domain_modules("tasks")
    with begin_transaction() as session:
        org_ids = list_org_ids(session)
    if org_id is not None and org_id not in org_ids:
        raise typer.BadParameter(f"org {org_id} does not exist")
    selected_ids = [org_id] if org_id else org_ids
    failed_job_names = [name for each in selected_ids for name in run_nightly_jobs_for_org(each)]
    if failed_job_names:
        typer.echo(f"Failed jobs: {', '.join(failed_job_names)}", err=True)
        raise typer.Exit(1)
    typer.echo(f"Ran {len(nightly_jobs)} jobs for {len(selected_ids)} org(s).")


@commands.command()
def check_services() -> None:
    """Check that the database, the broker, a worker, media storage and SMTP are usable."""
    get_settings()
    failure_count = 0
    for name, check in SERVICE_CHECKS.items():
        try:
            check()
            typer.echo(f"{name}: ok")
        except Exception as error:
            failure_count += 1
            typer.echo(f"{name}: failed: {redact_secrets(str(error))}")
    if failure_count:
        raise typer.Exit(1)
