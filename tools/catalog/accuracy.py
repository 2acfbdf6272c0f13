"""Compares computed shore normals, before overrides, with the model-labelled reference bearings."""

from collections.abc import Iterator, Sequence

import numpy as np

from catalog.geo import get_angle_between
from catalog.output import Beach
from catalog.sources import DATA_DIRECTORY, read_csv

TOLERANCE_DEG = 30
REVERSED_DEG = 90


def describe_normal_accuracy(beaches: Sequence[Beach]) -> Iterator[str]:
    normals = {beach.listing.site.record.id: beach.listing.site.shore.normal_deg for beach in beaches}
    references = read_csv(DATA_DIRECTORY / "reference_bearings.csv")
    for split in ("tuning", "held_out"):
        errors = np.array(
            [
                get_angle_between(normals[row["id"]], float(row["bearing_deg"]))
                for row in references
                if row["split"] == split
            ]
        )
        yield (
            f"Shore normals, {split}: {len(errors)} beaches, median error {np.median(errors):.0f} degrees,"
            f" {(errors <= TOLERANCE_DEG).mean():.1%} within {TOLERANCE_DEG},"
            f" {(errors > REVERSED_DEG).sum()} over {REVERSED_DEG}"
        )
