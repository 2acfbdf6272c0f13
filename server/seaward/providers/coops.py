"""High and low tide predictions from NOAA CO-OPS, cached per station and local day."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from typing import Literal
from urllib.parse import urlencode
from zoneinfo import ZoneInfo

import httpx
from pydantic import BaseModel, Field, NaiveDatetime, TypeAdapter

from seaward.local_days import get_day_bounds
from seaward.providers.errors import ProviderError
from seaward.providers.request import Provider, ProviderBatch, ProviderRequest
from seaward.settings import Settings

COOPS = Provider(
    name="coops",
    timeout_seconds=10,
    max_concurrency=4,
    calls_per_period=100,
    period_seconds=60,
    daily_call_budget=50_000,
)

DATUM = "MLLW"
PREDICTION_LIFETIME = timedelta(days=30)
ONE_DAY = timedelta(days=1)
MAX_EVENT_GAP = timedelta(hours=28)


class Prediction(BaseModel):
    time: datetime
    height_ft: float
    type: Literal["H", "L"]


class _WirePrediction(BaseModel):
    t: NaiveDatetime
    v: float = Field(ge=-30, le=60)
    type: Literal["H", "L"]


class _Reply(BaseModel):
    """An error reply, which can have status 200, has no `predictions` and fails validation."""

    predictions: list[_WirePrediction]


_PREDICTIONS_ADAPTER = TypeAdapter(list[Prediction])


def parse_predictions(response: httpx.Response) -> list[Prediction]:
    predictions = [
        Prediction(time=each.t.replace(tzinfo=UTC), height_ft=round(each.v, 1) + 0.0, type=each.type)
        for each in _Reply.model_validate_json(response.content).predictions
    ]
    return sorted(predictions, key=lambda prediction: prediction.time)


@dataclass(frozen=True)
class TideEndpoint:
    settings: Settings
    station_id: str
    zone: ZoneInfo

    def build_request(self, day: date) -> ProviderRequest[list[Prediction]]:
        """The value holds the events of `day` and of one day on each side."""

        def parse(response: httpx.Response) -> list[Prediction]:
            if predictions := self._extract_day(parse_predictions(response), day):
                return predictions
            raise ProviderError(f"reply does not cover {day}")

        return ProviderRequest(
            provider=COOPS,
            url=self._build_url(day, day),
            parse=parse,
            value_adapter=_PREDICTIONS_ADAPTER,
            lifetime=PREDICTION_LIFETIME,
        )

    def build_batch(self, days: Sequence[date]) -> ProviderBatch[list[Prediction]]:
        def parse(response: httpx.Response) -> list[list[Prediction] | None]:
            predictions = parse_predictions(response)
            return [self._extract_day(predictions, day) for day in days]

        return ProviderBatch(url=self._build_url(min(days), max(days)), parse=parse, cost=1)

    def _extract_day(self, predictions: list[Prediction], day: date) -> list[Prediction] | None:
        start, end = get_day_bounds(day, self.zone)
        nearby = [each for each in predictions if start - ONE_DAY <= each.time < end + ONE_DAY]
        if any(start <= each.time < end for each in nearby):
            return nearby
        # A weak diurnal tide can skip a calendar day. Then the events around that day are consecutive.
        before = next((each for each in reversed(nearby) if each.time < start), None)
        after = next((each for each in nearby if each.time >= end), None)
        if before and after and before.type != after.type and after.time - before.time < MAX_EVENT_GAP:
            return nearby
        return None

    def _build_url(self, first_day: date, last_day: date) -> str:
        query = {
            "product": "predictions",
            "station": self.station_id,
            "begin_date": f"{get_day_bounds(first_day, self.zone)[0] - ONE_DAY:%Y%m%d}",
            "end_date": f"{get_day_bounds(last_day, self.zone)[1] + ONE_DAY:%Y%m%d}",
            "datum": DATUM,
            "interval": "hilo",
            "units": "english",
            "time_zone": "gmt",
            "format": "json",
            "application": "Seaward",
        }
        return f"{self.settings.coops_url}/api/prod/datagetter?{urlencode(query)}"
