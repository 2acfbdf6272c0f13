"""Finds the land zone, county and marine zone of a beach, whose own point lies in only one kind of zone."""

import asyncio
from dataclasses import dataclass
from datetime import timedelta

from seaward.catalog import Beach
from seaward.geo import move_seaward
from seaward.providers.client import ProviderClient
from seaward.providers.errors import ProviderError
from seaward.providers.nws import NwsPoint, build_point_request

PROBE_DISTANCES_KM = (0, 0.3, 1, 3, 8)
ZONE_MAX_AGE = timedelta(days=30)


@dataclass(frozen=True)
class BeachZones:
    """A field is None if it could not be resolved."""

    land_zone_id: str | None
    county_id: str | None
    marine_zone_id: str | None
    office: str | None

    @property
    def resolved_ids(self) -> list[str]:
        return list(filter(None, [self.land_zone_id, self.county_id, self.marine_zone_id]))

    @property
    def is_complete(self) -> bool:
        return all([self.land_zone_id, self.county_id, self.marine_zone_id])


async def resolve_beach_zones(client: ProviderClient, beach: Beach) -> BeachZones:
    land, marine = await asyncio.gather(
        _find_nearest_point(client, beach, is_marine=False),
        _find_nearest_point(client, beach, is_marine=True),
    )
    return BeachZones(
        land_zone_id=land.forecast_zone_id if land else None,
        county_id=land.county_id if land else None,
        marine_zone_id=marine.forecast_zone_id if marine else None,
        office=land.office if land else None,
    )


async def _find_nearest_point(client: ProviderClient, beach: Beach, is_marine: bool) -> NwsPoint | None:
    for distance_km in PROBE_DISTANCES_KM:
        position = move_seaward(beach, distance_km if is_marine else -distance_km)
        request = build_point_request(client.settings, position.lat, position.lon)
        try:
            point = (await client.fetch(request, max_age=ZONE_MAX_AGE)).value
        except ProviderError:
            return None  # A farther point could lie in a neighboring zone.
        if point and point.forecast_zone_id and point.is_marine == is_marine:
            return point
    return None
