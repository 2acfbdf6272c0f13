"""Build the beach catalog for the server and the app."""

import argparse
from pathlib import Path

from catalog.accuracy import describe_normal_accuracy
from catalog.build import build_catalog
from catalog.output import BEACHES_PATH, read_published_records, write_catalog


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m catalog", description=__doc__)
    parser.add_argument("sources_directory", type=Path, help="the input files listed in docs/catalog.md")
    sources_directory = parser.parse_args().sources_directory
    if not sources_directory.is_dir():
        parser.error(f"sources_directory {sources_directory} is not a directory")

    published_records = read_published_records(BEACHES_PATH)
    beaches = build_catalog(sources_directory, published_records)
    write_catalog(beaches)
    print(f"Wrote {len(beaches)} beaches, {len(beaches) - len(published_records)} of them new")
    print(*describe_normal_accuracy(beaches), sep="\n")


if __name__ == "__main__":
    main()
