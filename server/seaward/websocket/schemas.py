"""The JSON text messages of `WS /events`."""

from typing import Annotated, Any, Literal

from pydantic import Field, RootModel
from pydantic.json_schema import models_json_schema

from seaward.events import DocumentChanged, MemberChanged, VisibilityChanged
from seaward.preferences.schemas import Identifier
from seaward.schemas import ApiModel

MAX_MESSAGE_BYTES = 4096
MAX_SUBSCRIBED_BEACHES = 20


class Authenticate(ApiModel):
    type: Literal["authenticate"]
    token: str = Field(max_length=1024)


class Subscribe(ApiModel):
    type: Literal["subscribe"]
    beach_ids: list[Identifier] = Field(max_length=MAX_SUBSCRIBED_BEACHES)
    """Replaces the previous list."""


class Authenticated(ApiModel):
    type: Literal["authenticated"] = "authenticated"


class Subscribed(ApiModel):
    type: Literal["subscribed"] = "subscribed"
    beach_ids: list[str]


class ClientMessage(RootModel[Annotated[Authenticate | Subscribe, Field(discriminator="type")]]):
    """A message that a client sends on `WS /events`."""


OutgoingMessage = Authenticated | Subscribed | VisibilityChanged | DocumentChanged | MemberChanged


class ServerMessage(RootModel[Annotated[OutgoingMessage, Field(discriminator="type")]]):
    """A message that the server sends on `WS /events`."""


def build_message_schemas() -> dict[str, Any]:
    """Return the messages as OpenAPI component schemas, since OpenAPI cannot describe a WebSocket route."""
    _, document = models_json_schema(
        [(ClientMessage, "validation"), (ServerMessage, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    return dict(document["$defs"])
