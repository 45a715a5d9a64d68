"""Serves the build of `web/dashboard`, which holds no data."""

from urllib.parse import urlsplit

from fastapi import Request, Response
from fastapi.staticfiles import StaticFiles

from caskline.core.settings import get_settings

PAGE_PATH = "/dashboards/page/"
# Vite puts a hash of its content into the name of each asset.
ASSET_CACHE_CONTROL = "public, max-age=31536000, immutable"


def build_security_policy() -> str:
    """Allow nothing from another origin. ECharts styles its tooltip inline."""
    web_url = urlsplit(get_settings().web_url)
    return (
        "default-src 'self'; style-src 'self' 'unsafe-inline'; base-uri 'none'; "
        f"form-action 'none'; frame-ancestors 'self' {web_url.scheme}://{web_url.netloc}"
    )


async def serve_page_file(request: Request, file_path: str) -> Response:
    files = StaticFiles(directory=get_settings().dashboard_directory, check_dir=False)
    response = await files.get_response(file_path or "index.html", request.scope)
    is_asset = file_path.startswith("assets/")
    response.headers["Cache-Control"] = ASSET_CACHE_CONTROL if is_asset else "no-cache"
    response.headers["Content-Security-Policy"] = build_security_policy()
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
