"""Writes the tile archive that src/platform/map/tileArchive.ts reads."""

from collections.abc import Mapping
from pathlib import Path
from zipfile import ZipFile, ZipInfo

from tiles.coverage import WORLD_MAX_ZOOM
from tiles.grid import TILE_SIZE, Tile
from tiles.palette import COLOR_SCHEMES, build_palette
from tiles.png import Pixels, decode_body, encode_header

# The PNG body of each tile.
Layer = Mapping[Tile, bytes]


def crop_ancestor(layer: Layer, tile: Tile, zoom: int) -> Pixels:
    """Returns the pixels of the ancestor at zoom that the map would magnify in place of tile."""
    factor = 2 ** (tile.zoom - zoom)
    size = TILE_SIZE // factor
    left, top = tile.x % factor * size, tile.y % factor * size
    return decode_body(layer[tile.get_ancestor(zoom)])[top : top + size, left : left + size]


def is_redundant(tile: Tile, body: bytes, coast: Layer, world: Layer) -> bool:
    """True when body has one color, and both its nearest ancestor and the world layer show that color."""
    images = [decode_body(body), crop_ancestor(world, tile, min(tile.zoom, WORLD_MAX_ZOOM))]
    ancestor_zooms = [zoom for zoom in range(tile.zoom) if tile.get_ancestor(zoom) in coast]
    if ancestor_zooms:
        images.append(crop_ancestor(coast, tile, max(ancestor_zooms)))
    return all((image == images[0][0, 0]).all() for image in images)


def remove_redundant_tiles(coast: Layer, world: Layer) -> Layer:
    remaining_tiles: dict[Tile, bytes] = {}
    for tile, body in sorted(coast.items()):
        if not is_redundant(tile, body, remaining_tiles, world):
            remaining_tiles[tile] = body
    return remaining_tiles


def write_archive(output_path: Path, layers: Mapping[str, Layer]) -> None:
    """Stores each color scheme's PNG header once, and each tile's PNG body.

    Entries are uncompressed, so the app copies bytes and inflates nothing. ZipInfo's fixed default date
    makes the output reproducible.
    """
    with ZipFile(output_path, "w") as archive:
        for color_scheme, colors in COLOR_SCHEMES.items():
            archive.writestr(ZipInfo(f"headers/{color_scheme}"), encode_header(build_palette(colors)))
        for name, layer in layers.items():
            for tile, body in sorted(layer.items()):
                archive.writestr(ZipInfo(f"{name}/{tile.zoom}/{tile.x}/{tile.y}"), body)
