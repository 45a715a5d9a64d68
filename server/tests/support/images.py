import io

from PIL import Image


def build_jpeg_upload() -> tuple[str, bytes, str]:
    content = io.BytesIO()
    Image.new("RGB", (64, 48), "navy").save(content, "JPEG")
    return "photo.jpg", content.getvalue(), "image/jpeg"
