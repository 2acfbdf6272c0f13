from pydantic import Field

from seaward.push import PushPlatform
from seaward.schemas import ApiModel


class AlertAvailability(ApiModel):
    is_available: bool
    """False when the server has no push gateway. Alert settings are still stored."""


class PushTokenRegistration(ApiModel):
    token: str = Field(pattern=r"^[!-~]+$", max_length=2048)
    """The native APNs or FCM token."""
    platform: PushPlatform
