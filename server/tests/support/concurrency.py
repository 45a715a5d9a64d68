from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from typing import TypeVar

ResultT = TypeVar("ResultT")


def run_concurrently(count: int, action: Callable[[], ResultT]) -> list[ResultT]:
    """Call `action` from `count` threads that start at the same moment."""
    barrier = Barrier(count)

    def run_after_barrier() -> ResultT:
        barrier.wait()
        return action()

    with ThreadPoolExecutor(count) as executor:
        futures = [executor.submit(run_after_barrier) for _ in range(count)]
    return [future.result() for future in futures]
