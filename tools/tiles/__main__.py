"""Builds assets/map/tiles.zip. docs/map.md lists the inputs."""

import argparse
import json
from pathlib import Path

import numpy as np

from tiles.archive import write_archive
from tiles.build import build_layers
from tiles.labels import load_towns
from tiles.shoreline import Sources

PROJECT_DIRECTORY = Path(__file__).parents[2]
CATALOG_PATH = PROJECT_DIRECTORY / "server/seaward/catalog/beaches.json"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m tiles", description=__doc__)
    parser.add_argument("--basemap-directory", type=Path, required=True, help="directory of gshhs_h.dat")
    parser.add_argument("--coastal-water", type=Path, required=True, help="nws_coastal_water.geojson.gz")
    parser.add_argument("--font", type=Path, required=True, help="Inter-SemiBold.otf")
    parser.add_argument("--output", type=Path, default=PROJECT_DIRECTORY / "assets/map/tiles.zip")
    parser.add_argument("--process-count", type=int, default=2)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    beaches = json.loads(CATALOG_PATH.read_text(encoding="utf-8"))
    layers = build_layers(
        Sources(arguments.basemap_directory, arguments.coastal_water),
        np.array([(beach["lon"], beach["lat"]) for beach in beaches]),
        load_towns(),
        arguments.font,
        arguments.process_count,
    )
    write_archive(arguments.output, layers)
    tile_count = sum(len(layer) for layer in layers.values())
    print(f"Wrote {tile_count} tiles, {arguments.output.stat().st_size} bytes, to {arguments.output}")


if __name__ == "__main__":
    main()
