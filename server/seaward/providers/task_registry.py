import asyncio
from collections.abc import Sequence


class TaskRegistry:
    """Running tasks by key, so that concurrent callers share one task that outlives their deadlines."""

    def __init__(self) -> None:
        self._tasks: dict[str, asyncio.Task[None]] = {}

    def get(self, key: str) -> asyncio.Task[None] | None:
        task = self._tasks.get(key)
        return task if task and not task.done() else None

    def add(self, keys: Sequence[str], task: asyncio.Task[None]) -> None:
        self._tasks.update(dict.fromkeys(keys, task))
        task.add_done_callback(lambda _: self._remove(keys, task))

    async def cancel_all(self) -> None:
        tasks = set(self._tasks.values())
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)

    def _remove(self, keys: Sequence[str], task: asyncio.Task[None]) -> None:
        for key in keys:
            if self._tasks.get(key) is task:
                del self._tasks[key]
