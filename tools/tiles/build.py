"""Renders both tile layers."""

from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from pathlib import Path

from tiles.archive import Layer, remove_redundant_tiles
from tiles.coverage import BEACH_MARGIN_BY_ZOOM, find_tiles_near_beaches, list_world_tiles, plan_coast_tiles
from tiles.grid import Coordinates, Tile
from tiles.labels import Label, Town, layout_labels, load_font
from tiles.png import encode_body
from tiles.render import draw_borders, draw_labels, draw_land
from tiles.shoreline import CORRECTION_ZOOM, Sources, get_borders, get_land

TILES_PER_TASK = 128


def render_world_tile(sources: Sources, tile: Tile) -> bytes:
    return encode_body(draw_land(get_land(sources, tile), tile))


def render_coast_tile(sources: Sources, font_path: Path, tile: Tile, labels: Sequence[Label]) -> bytes:
    pixels = draw_land(get_land(sources, tile), tile)
    draw_borders(pixels, get_borders(sources, tile), tile)
    draw_labels(pixels, labels, tile, load_font(font_path))
    return encode_body(pixels)


def build_layers(
    sources: Sources,
    beach_coordinates: Coordinates,
    towns: Sequence[Town],
    font_path: Path,
    process_count: int,
) -> dict[str, Layer]:
    tiles_by_zoom = {zoom: find_tiles_near_beaches(beach_coordinates, zoom) for zoom in BEACH_MARGIN_BY_ZOOM}
    labels_by_zoom = {
        zoom: layout_labels(towns, beach_coordinates, zoom, tiles, load_font(font_path))
        for zoom, tiles in tiles_by_zoom.items()
    }
    tile_labels = plan_coast_tiles(set().union(*tiles_by_zoom.values()), labels_by_zoom)
    # Tiles that share corrected land are adjacent in this order, so a process corrects it once.
    coast_tiles = sorted(tile_labels, key=lambda tile: tile.get_ancestor(min(tile.zoom, CORRECTION_ZOOM)))
    world_tiles = list_world_tiles()

    with ProcessPoolExecutor(process_count) as executor:
        world_images = executor.map(
            partial(render_world_tile, sources), world_tiles, chunksize=TILES_PER_TASK
        )
        coast_images = executor.map(
            partial(render_coast_tile, sources, font_path),
            coast_tiles,
            [tile_labels[tile] for tile in coast_tiles],
            chunksize=TILES_PER_TASK,
        )
        world = dict(zip(world_tiles, world_images, strict=True))
        coast = dict(zip(coast_tiles, coast_images, strict=True))
    return {"world": world, "coast": remove_redundant_tiles(coast, world)}
