from caskline.core.jobs import celery_app
from caskline.core.nightly import register_nightly_job
from caskline.core.storage import get_storage
from caskline.media.files import DELETE_FILES_TASK
from caskline.media.retention import delete_unreferenced_photos


@celery_app.task(name=DELETE_FILES_TASK)
def delete_files(*file_paths: str) -> None:
    for file_path in file_paths:
        get_storage().delete(file_path)


register_nightly_job(delete_unreferenced_photos)
