"""Drawn stand-ins for species photos, served by the development server so that they need no internet."""

import json
from collections.abc import Awaitable, Callable
from pathlib import Path

from fastapi import FastAPI, Request, Response
from starlette.datastructures import MutableHeaders

from seaward.providers.inaturalist_taxa import SpeciesGroup

PHOTO_ORIGIN = "https://photos.invalid"
SILHOUETTES_PATH = Path(__file__).parents[3] / "src" / "marine-life" / "silhouettes.json"
WATER_COLORS = [("#3FB2D6", "#0A3F66"), ("#2A8FC4", "#10285A"), ("#57C1DA", "#0B5578")]
SUBJECT_COLORS = ["#FFD9A8", "#FFF4E0", "#D7E9F2", "#FFB79E"]


def add_photo_stand_ins(app: FastAPI) -> None:
    app.get("/dev/photos/{group}/{index}.svg")(draw_photo)
    app.middleware("http")(rewrite_photo_urls)


def draw_photo(group: SpeciesGroup, index: int) -> Response:
    silhouette = json.loads(SILHOUETTES_PATH.read_text())[group]
    surface_color, depth_color = WATER_COLORS[index % len(WATER_COLORS)]
    subject_color = SUBJECT_COLORS[index % len(SUBJECT_COLORS)]
    svg = f"""<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120" width="500" height="500">
      <linearGradient id="water" x2="0" y2="1">
        <stop stop-color="{surface_color}"/><stop offset="1" stop-color="{depth_color}"/>
      </linearGradient>
      <path d="M0 0h120v120H0z" fill="url(#water)"/>
      <path d="M18 0h14L8 120H-18zM52 0h9L50 120H28zM84 0h16l14 120H80z" fill="#FFF" opacity=".08"/>
      <path d="M0 106q30-10 60-2t60-4v20H0z" fill="#06141D" opacity=".3"/>
      <path d="{silhouette}" transform="translate(28 26)" fill="{subject_color}" fill-rule="evenodd"/>
    </svg>"""
    return Response(svg, media_type="image/svg+xml")


async def rewrite_photo_urls(
    request: Request, call_next: Callable[[Request], Awaitable[Response]]
) -> Response:
    """Point photo URLs at the host that the device used. The production parser accepts only https URLs."""
    if not request.url.path.endswith("/marine-life"):
        return await call_next(request)
    MutableHeaders(scope=request.scope)["accept-encoding"] = "identity"
    response = await call_next(request)
    body = b"".join([chunk async for chunk in response.body_iterator])  # type: ignore[attr-defined]
    local_body = body.replace(PHOTO_ORIGIN.encode(), f"{request.base_url}dev/photos".encode())
    del response.headers["content-length"]
    return Response(local_body, response.status_code, response.headers)
