from dataclasses import dataclass, field

from caskline.core.jobs import celery_app
from caskline.domains import import_domain_modules


@dataclass
class JobQueue:
    """Replaces the broker: holds enqueued tasks until the test runs them."""

    pending: list[tuple[str, list[object]]] = field(default_factory=list)

    def add(self, task_name: str, args: list[object]) -> None:
        self.pending.append((task_name, args))

    def run_all(self) -> None:
        """Run pending tasks, and those that they enqueue, in this process."""
        import_domain_modules("tasks")
        while self.pending:
            task_name, arguments = self.pending.pop(0)
            celery_app.tasks[task_name](*arguments)
