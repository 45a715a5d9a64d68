"""The worker and scheduler: `celery --app caskline.worker worker` and `... beat`."""

from caskline.core.jobs import celery_app
from caskline.domains import import_domain_modules, import_models

import_models()
import_domain_modules("tasks")

app = celery_app
