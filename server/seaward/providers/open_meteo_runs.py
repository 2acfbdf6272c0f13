"""When Open-Meteo's model runs became available. A forecast reply does not say which run it holds."""

import asyncio
from datetime import datetime, timedelta
from enum import StrEnum

from pydantic import AwareDatetime, BaseModel, Field, TypeAdapter

from seaward.providers.client import ProviderClient
from seaward.providers.request import Provider, ProviderRequest
from seaward.settings import Settings

OPEN_METEO_METADATA = Provider(
    name="open-meteo-metadata",
    timeout_seconds=5,
    max_concurrency=6,
    calls_per_period=60,
    period_seconds=60,
    daily_call_budget=50_000,
    retry_delay_seconds=15,
)

METADATA_LIFETIME = timedelta(minutes=10)
PROPAGATION_DELAY = timedelta(minutes=10)
METADATA_TIME_SHARE = 0.4


class WeatherModel(StrEnum):
    MFWAM = "meteofrance_wave"
    ECMWF_WAM = "ecmwf_wam025"
    SEA_TEMPERATURE = "meteofrance_sea_surface_temperature"
    CURRENTS = "meteofrance_currents"
    HRRR = "ncep_hrrr_conus"
    ECMWF_IFS = "ecmwf_ifs"


MARINE_MODELS = frozenset(
    {WeatherModel.MFWAM, WeatherModel.ECMWF_WAM, WeatherModel.SEA_TEMPERATURE, WeatherModel.CURRENTS}
)

RunTimes = dict[WeatherModel, datetime]


class ModelMetadata(BaseModel):
    last_run_availability_time: AwareDatetime
    update_interval_seconds: int = Field(gt=0, le=7 * 86_400)

    def get_served_run_time(self, time: datetime) -> datetime:
        """A new run takes `PROPAGATION_DELAY` to reach every server; until then assume the previous one."""
        if time - self.last_run_availability_time >= PROPAGATION_DELAY:
            return self.last_run_availability_time
        return min(time, self.last_run_availability_time) - timedelta(seconds=self.update_interval_seconds)


MetadataByModel = dict[WeatherModel, ModelMetadata]

_METADATA_ADAPTER = TypeAdapter(ModelMetadata)


def build_metadata_request(settings: Settings, model: WeatherModel) -> ProviderRequest[ModelMetadata]:
    base_url = settings.open_meteo_marine_url if model in MARINE_MODELS else settings.open_meteo_url
    return ProviderRequest(
        provider=OPEN_METEO_METADATA,
        url=f"{base_url}/data/{model}/static/meta.json",
        parse=lambda response: ModelMetadata.model_validate_json(response.content),
        value_adapter=_METADATA_ADAPTER,
        lifetime=METADATA_LIFETIME,
    )


async def fetch_metadata(client: ProviderClient) -> MetadataByModel:
    """Models whose current metadata is unavailable are left out."""
    client = client.with_time_share(METADATA_TIME_SHARE)
    results = await asyncio.gather(
        *(client.fetch_or_none(build_metadata_request(client.settings, model)) for model in WeatherModel)
    )
    return {
        model: result.value
        for model, result in zip(WeatherModel, results, strict=True)
        if result and not result.refresh_failed
    }


def get_served_run_times(metadata: MetadataByModel, time: datetime) -> RunTimes:
    return {model: each.get_served_run_time(time) for model, each in metadata.items()}
