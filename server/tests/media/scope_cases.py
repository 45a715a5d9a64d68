from tests.support.clients import create_client
from tests.support.factory import Factory
from tests.support.images import build_jpeg_upload
from tests.support.scope import ScopeRequest


def create_evidence_photo(factory: Factory) -> ScopeRequest:
    account_id = str(factory.create_account().id)
    return ScopeRequest(data={"accountId": account_id}, files={"file": build_jpeg_upload()})


def get_evidence_photo_image(factory: Factory) -> ScopeRequest:
    upload = create_evidence_photo(factory)
    photo = create_client(factory.rep).post(
        "/evidence-photos", data=upload.data, files=upload.files
    )
    return ScopeRequest(path={"photo_id": photo.json()["id"]})
