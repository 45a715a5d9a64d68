from uuid import uuid4

from caskline.core.storage import get_storage
from caskline.imports.fields import ImportKind
from caskline.imports.models import ImportJob, ImportStatus
from caskline.imports.schemas import ImportSettings
from caskline.imports.steps import run_step
from tests.support.factory import Factory
from tests.support.scope import ScopeRequest

CONTENT = b"Name,Address,Channel\nThe Anchor,1 Main St,Bar\n"


def create_job(factory: Factory, *worker_statuses: ImportStatus) -> ImportJob:
    """Return a job that has been read and then taken through `worker_statuses`."""
    job = factory.create(
        ImportJob,
        user_id=factory.rep.id,
        kind=ImportKind.ACCOUNTS,
        status=ImportStatus.READING,
        file_name="accounts.csv",
        file_path=f"{factory.org.id}/imports/{uuid4()}",
    )
    get_storage().save(job.file_path, CONTENT)
    run_step(job.id)
    factory.session.refresh(job)
    settings = ImportSettings.model_validate(job.settings)
    settings.defaults.market_id = factory.market.id
    factory.update(job, settings=settings.model_dump(mode="json"))
    for status in worker_statuses:
        factory.update(job, status=status, attempt_count=0)
        run_step(job.id)
    factory.session.refresh(job)
    return job


def list_imports(factory: Factory) -> ScopeRequest:
    create_job(factory)
    return ScopeRequest()


def get_import(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"import_id": create_job(factory).id})


def list_import_values(factory: Factory) -> ScopeRequest:
    params = {"field": "channel", "columnIndex": 2}
    return ScopeRequest(path={"import_id": create_job(factory).id}, params=params)


def select_import_sheet(factory: Factory) -> ScopeRequest:
    job = create_job(factory)
    factory.update(job, profile=(job.profile or {}) | {"sheet_names": ["North", "South"]})
    return ScopeRequest(path={"import_id": job.id}, json={"sheetName": "South"})


def preview_import(factory: Factory) -> ScopeRequest:
    job = create_job(factory)
    settings = ImportSettings.model_validate(job.settings).model_dump(by_alias=True)
    return ScopeRequest(path={"import_id": job.id}, json=settings)


def start_import(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"import_id": create_job(factory, ImportStatus.PREVIEWING).id})


def undo_import(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"import_id": create_job(factory, ImportStatus.IMPORTING).id})


def discard_import(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"import_id": create_job(factory).id})


def download_import_issues(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"import_id": create_job(factory, ImportStatus.PREVIEWING).id})
