from caskline_dev.demo.shelf_layouts import SOLANO
from tests.support.factory import Factory
from tests.support.images import build_jpeg_upload
from tests.support.scope import ScopeRequest
from tests.support.shelves import build_photo_form, upload_pack_shot, upload_photo


def create_photo(factory: Factory) -> ScopeRequest:
    return ScopeRequest(data=build_photo_form(factory), files={"file": build_jpeg_upload()})


def get_photo(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path={"photo_id": upload_photo(factory, build_jpeg_upload()[1])["id"]})


get_photo_image = restart_photo_analysis = delete_photo = get_photo


def list_photos(factory: Factory) -> ScopeRequest:
    get_photo(factory)
    return ScopeRequest()


def correct_photo(factory: Factory) -> ScopeRequest:
    return ScopeRequest(path=get_photo(factory).path, json={"detections": []})


def create_pack_shot(factory: Factory) -> ScopeRequest:
    product_id = str(factory.create_product().id)
    return ScopeRequest(data={"productId": product_id}, files={"file": build_jpeg_upload()})


def list_product_references(factory: Factory) -> ScopeRequest:
    reference = upload_pack_shot(factory, factory.create_product().id, SOLANO)
    return ScopeRequest(params={"productId": reference["productId"]})


def get_product_reference_image(factory: Factory) -> ScopeRequest:
    reference = upload_pack_shot(factory, factory.create_product().id, SOLANO)
    return ScopeRequest(path={"reference_id": reference["id"]})


delete_product_reference = get_product_reference_image
