"""Server configuration, read from the environment or from `.env` in the working directory."""

from typing import Annotated

from pydantic import AfterValidator, Field, HttpUrl, Secret, SecretStr, UrlConstraints
from pydantic.networks import AnyUrl
from pydantic_settings import BaseSettings, SettingsConfigDict

# Pydantic's EmailStr refuses the domains of internal and staging hosts, such as localhost and .test.
ADDRESS_PATTERN = r"[A-Za-z0-9._%+'-]+@[A-Za-z0-9.-]+"


def normalize_base_url(url: str) -> str:
    return str(HttpUrl(url)).rstrip("/")


BaseUrl = Annotated[str, AfterValidator(normalize_base_url)]
SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtp+starttls", "smtps"], host_required=True)
]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    session_secret: SecretStr = Field(min_length=32)
    smtp_url: Secret[SmtpUrl]
    mail_from: str = Field(pattern=f"^({ADDRESS_PATTERN}|.*<{ADDRESS_PATTERN}>)$")
    contact_email: str = Field(pattern=f"^{ADDRESS_PATTERN}$")
    push_gateway_url: BaseUrl | None = None
    push_gateway_token: SecretStr | None = None
    ios_bundle_id: str = "app.seaward.mobile"
    trusted_proxies: str = ""

    open_meteo_api_key: SecretStr | None = None
    open_meteo_daily_call_budget: int = Field(default=9_500, gt=0)
    open_meteo_url: BaseUrl = "https://api.open-meteo.com"
    open_meteo_marine_url: BaseUrl = "https://marine-api.open-meteo.com"
    nws_url: BaseUrl = "https://api.weather.gov"
    coops_url: BaseUrl = "https://api.tidesandcurrents.noaa.gov"
    ndbc_url: BaseUrl = "https://www.ndbc.noaa.gov"
    epa_url: BaseUrl = "https://data.epa.gov"
    inaturalist_url: BaseUrl = "https://api.inaturalist.org"
    erddap_mur_url: BaseUrl = "https://coastwatch.pfeg.noaa.gov/erddap"
    erddap_glsea_url: BaseUrl = "https://apps.glerl.noaa.gov/erddap"
