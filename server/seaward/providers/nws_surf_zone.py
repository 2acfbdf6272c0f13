"""Requests for an office's Surf Zone Forecast products."""

from datetime import timedelta

import httpx
from pydantic import AwareDatetime, BaseModel, Field, TypeAdapter

from seaward.providers.nws import NWS
from seaward.providers.request import ProviderRequest
from seaward.settings import Settings

LIST_LIFETIME = timedelta(minutes=15)
EMPTY_LIST_LIFETIME = timedelta(hours=1)
PRODUCT_LIFETIME = timedelta(hours=30)


class ProductEntry(BaseModel):
    id: str = Field(pattern=r"^[A-Za-z0-9-]+$")
    issued: AwareDatetime = Field(alias="issuanceTime")


class _ProductList(BaseModel):
    entries: list[ProductEntry] = Field(alias="@graph")


class _Product(BaseModel):
    text: str = Field(alias="productText")


_LIST_ADAPTER = TypeAdapter(list[ProductEntry])
_TEXT_ADAPTER = TypeAdapter(str)


def build_product_list_request(settings: Settings, office: str) -> ProviderRequest[list[ProductEntry]]:
    """The `/latest` endpoint is avoided because it answers 500 out of season, like an outage."""
    return ProviderRequest(
        provider=NWS,
        url=f"{settings.nws_url}/products/types/SRF/locations/{office}",
        parse=parse_product_list,
        value_adapter=_LIST_ADAPTER,
        lifetime=lambda entries: LIST_LIFETIME if entries else EMPTY_LIST_LIFETIME,
    )


def build_product_request(settings: Settings, product_id: str) -> ProviderRequest[str]:
    return ProviderRequest(
        provider=NWS,
        url=f"{settings.nws_url}/products/{product_id}",
        parse=parse_product_text,
        value_adapter=_TEXT_ADAPTER,
        lifetime=PRODUCT_LIFETIME,
    )


def parse_product_list(response: httpx.Response) -> list[ProductEntry]:
    """Return the entries newest first."""
    entries = _ProductList.model_validate_json(response.content).entries
    return sorted(entries, key=lambda entry: entry.issued, reverse=True)


def parse_product_text(response: httpx.Response) -> str:
    return _Product.model_validate_json(response.content).text
