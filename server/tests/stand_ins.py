"""Sample beaches and call counts for tests that run against the development stand-ins."""

from seaward.catalog import load_beaches

OCEAN_BEACH = load_beaches()["ny556753"]
LAKE_BEACH = load_beaches()["il296528"]
HAWAII_BEACH = load_beaches()["hi244505"]
GUAM_BEACH = load_beaches()["gu425480"]
SAMOA_BEACH = load_beaches()["as136161"]


def count_calls(transport, stand_in):
    return transport.call_counts[stand_in].total()
