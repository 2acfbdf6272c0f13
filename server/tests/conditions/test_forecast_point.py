import pytest

from seaward.conditions.primary_model import get_forecast_point
from tests.stand_ins import OCEAN_BEACH


@pytest.mark.parametrize(("normal_deg", "expected"), [(180, (39.98, -74)), (90, (40, -73.97))])
def test_the_forecast_point_is_seaward_along_the_shore_normal(normal_deg, expected):
    beach = OCEAN_BEACH.model_copy(update={"lat": 40, "lon": -74, "shore_normal_deg": normal_deg})

    assert get_forecast_point(beach) == expected
