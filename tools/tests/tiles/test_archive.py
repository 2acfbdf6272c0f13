import json
from pathlib import Path
from zipfile import ZIP_STORED, ZipFile

import numpy as np
import pytest

from tiles.archive import remove_redundant_tiles
from tiles.coverage import COAST_MAX_ZOOM, WORLD_MAX_ZOOM, list_world_tiles
from tiles.grid import TILE_SIZE, Tile, project_to_pixels
from tiles.palette import LAND_INDEX, SEA_INDEX, TEXT_INDEX
from tiles.png import decode_body, encode_body

PROJECT_DIRECTORY = Path(__file__).parents[3]
ARCHIVE_PATH = PROJECT_DIRECTORY / "assets/map/tiles.zip"
CATALOG_PATH = PROJECT_DIRECTORY / "server/seaward/catalog/beaches.json"

WORLD_TILE = Tile(WORLD_MAX_ZOOM, 0, 0)
PARENT = Tile(8, 0, 0)
CHILD = Tile(9, 0, 0)


def create_uniform_body(palette_index):
    return encode_body(np.full((TILE_SIZE, TILE_SIZE), palette_index, np.uint8))


SEA = create_uniform_body(SEA_INDEX)


def test_tile_that_equals_its_fallback_is_removed():
    assert remove_redundant_tiles({CHILD: SEA}, {WORLD_TILE: SEA}) == {}


def test_uniform_tile_that_hides_a_label_of_its_parent_is_kept():
    coast = {PARENT: create_uniform_body(TEXT_INDEX), CHILD: SEA}

    assert remove_redundant_tiles(coast, {WORLD_TILE: SEA}) == coast


def test_uniform_tile_that_corrects_the_world_layer_is_kept():
    assert CHILD in remove_redundant_tiles({CHILD: SEA}, {WORLD_TILE: create_uniform_body(LAND_INDEX)})


@pytest.fixture(scope="module")
def archive():
    with ZipFile(ARCHIVE_PATH) as bundled_archive:
        yield bundled_archive


def test_bundled_archive_is_at_most_12_mb():
    assert ARCHIVE_PATH.stat().st_size <= 12_000_000


def test_bundled_archive_needs_no_decompression(archive):
    assert {entry.compress_type for entry in archive.infolist()} == {ZIP_STORED}


def test_bundled_world_layer_is_complete(archive):
    assert {f"world/{zoom}/{x}/{y}" for zoom, x, y in list_world_tiles()} <= set(archive.namelist())


def test_bundled_tiles_show_a_shoreline_beside_nearly_every_beach(archive):
    beaches = json.loads(CATALOG_PATH.read_text(encoding="utf-8"))
    coordinates = np.array([(beach["lon"], beach["lat"]) for beach in beaches])
    paths = set(archive.namelist())
    # 20 pixels at the closest level are about 300 m.
    radius = 20

    shoreline_count = 0
    for x, y in project_to_pixels(coordinates, COAST_MAX_ZOOM).astype(int):
        (column, left), (row, top) = divmod(x, TILE_SIZE), divmod(y, TILE_SIZE)
        path = f"coast/{COAST_MAX_ZOOM}/{column}/{row}"
        if path in paths:
            pixels = decode_body(archive.read(path))
            window = pixels[max(top - radius, 0) : top + radius, max(left - radius, 0) : left + radius]
            shoreline_count += SEA_INDEX in window and LAND_INDEX in window

    assert shoreline_count / len(beaches) >= 0.95
