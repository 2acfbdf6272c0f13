"""A clock that the development controls can move."""

from datetime import datetime, timedelta

from seaward.services import get_system_time


class OffsetClock:
    """The system time plus an offset, so it keeps running after `set_time`."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def __call__(self) -> datetime:
        return get_system_time() + self._offset

    def set_time(self, now: datetime) -> None:
        self._offset = now - get_system_time()

    def reset(self) -> None:
        self._offset = timedelta()
