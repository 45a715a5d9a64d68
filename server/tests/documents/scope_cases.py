from tests.support.clients import create_client
from tests.support.factory import Factory
from tests.support.images import build_jpeg_upload
from tests.support.scope import ScopeRequest


def create_document(factory: Factory) -> ScopeRequest:
    form = {"title": "Spring", "kind": "pitchbook", "marketIds": [str(factory.market.id)]}
    return ScopeRequest(data=form, files={"file": build_jpeg_upload()})


def upload_document(factory: Factory) -> str:
    upload, client = create_document(factory), create_client(factory.create_user(is_admin=True))
    return str(client.post("/documents", data=upload.data, files=upload.files).json()["id"])


def list_documents(factory: Factory) -> ScopeRequest:
    upload_document(factory)
    return ScopeRequest(params={"marketId": factory.market.id})


def update_document(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"document_id": upload_document(factory)}, json={"title": "Edited"})


def delete_document(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"document_id": upload_document(factory)})


def get_document_file(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"document_id": upload_document(factory)})


def get_document_thumbnail(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"document_id": upload_document(factory)})


def create_presentation_log(factory: Factory) -> ScopeRequest:
    visit_id = str(factory.create_visit(factory.create_account()).id)
    body = {"documentId": upload_document(factory), "visitId": visit_id, "seconds": 30}
    return ScopeRequest(json=body)


def list_presentation_logs(factory: Factory) -> ScopeRequest:
    body = create_presentation_log(factory).json
    create_client(factory.rep).post("/presentation-logs", json=body)
    return ScopeRequest()
