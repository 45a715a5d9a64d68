from caskline.core.jobs import celery_app
from caskline.media.files import delete_stored_file


@celery_app.task(name="documents.delete_file")
def delete_document_file(file_path: str) -> None:
    delete_stored_file(file_path)
