import pytest
from hypothesis import settings
from shapely import box

from catalog.geo import Position
from catalog.shoreline import Shoreline
from catalog.sites import create_site
from catalog.sources import Source, SourceRecord

settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def shoreline():
    """A barrier island, 600 m wide, with a bay to its west and an inlet at its south end."""
    ocean = box(-74.0, 39.5, -73.5, 40.5)
    bay = box(-74.03, 39.8, -74.007, 40.2)
    inlet = box(-74.02, 39.8, -73.99, 39.805)
    return Shoreline([ocean.union(bay).union(inlet)])


@pytest.fixture
def create_record():
    def create(name, *, id="nj1", lon=-74.001, lat=40.0, source=Source.EPA, **fields):
        return SourceRecord(id, source, name, "NJ", (Position(lon, lat),), **fields)

    return create


@pytest.fixture
def create_test_site(shoreline, create_record):
    def create(name, *, well_known=None, published_name=None, **fields):
        return create_site(create_record(name, **fields), shoreline, well_known, published_name)

    return create
