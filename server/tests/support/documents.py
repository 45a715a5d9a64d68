from io import BytesIO

from reportlab.pdfgen.canvas import Canvas

from caskline.documents.files import store_document
from caskline.documents.models import Document
from tests.support.factory import Factory


def create_pdf(page_count: int = 1, password: str | None = None) -> bytes:
    buffer = BytesIO()
    canvas = Canvas(buffer, pagesize=(960, 540), encrypt=password)
    for _ in range(page_count):
        canvas.showPage()
    canvas.save()
    return buffer.getvalue()


def create_document(factory: Factory, **values: object) -> Document:
    stored_document = store_document(factory.org.id, BytesIO(create_pdf()))
    defaults = {"title": "Spring range", "kind": "pitchbook", **vars(stored_document)}
    return factory.create(Document, **defaults | values)
