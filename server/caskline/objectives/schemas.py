from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from caskline.core.clock import get_current_time
from caskline.core.pagination import PageQuery
from caskline.core.schemas import (
    IdList,
    Instant,
    PatchSchema,
    PlainDate,
    RequestSchema,
    ResponseSchema,
)
from caskline.interactions.schemas import (
    InteractionRecordCreate,
    InteractionRecordQuery,
    InteractionRecordRead,
)
from caskline.objectives.models import EvidenceType, ExecutionStatus

ObjectiveTitle = Annotated[str, Field(min_length=1, max_length=200)]
ObjectiveDescription = Annotated[str, Field(max_length=2000)]
ObjectiveTarget = Annotated[float, Field(gt=0, le=1e9)]


class ObjectiveCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    title: ObjectiveTitle
    description: ObjectiveDescription = ""
    supplier_id: UUID | None = None
    market_ids: IdList = Field(default_factory=list, description="Empty means every market.")
    evidence: EvidenceType
    target: ObjectiveTarget | None = Field(
        default=None, description="The number to reach at one account; for number evidence only."
    )
    start_date: PlainDate
    end_date: PlainDate = Field(description="Inclusive, in each market's time zone.")


class ObjectiveUpdate(PatchSchema):
    """`evidence` cannot change, because executions of the old type may still be on a device."""

    nullable_fields = frozenset({"supplier_id", "target"})

    title: ObjectiveTitle | None = None
    description: ObjectiveDescription | None = None
    supplier_id: UUID | None = None
    market_ids: IdList | None = None
    target: ObjectiveTarget | None = None
    start_date: PlainDate | None = None
    end_date: PlainDate | None = None


class ObjectiveRead(ResponseSchema):
    id: UUID
    title: str
    description: str
    supplier_id: UUID | None
    market_ids: list[UUID]
    evidence: EvidenceType
    target: float | None
    start_date: date
    end_date: date


class ObjectiveExecutionCreate(InteractionRecordCreate):
    objective_id: UUID
    status: ExecutionStatus
    value: str | None = Field(
        default=None, max_length=32, description="`yes` or `no`, or a decimal number."
    )
    photo_id: UUID | None = None
    reason: str | None = Field(default=None, max_length=500, description="Required when failed.")
    executed_at: Instant = Field(default_factory=get_current_time, description="The capture time.")


class ObjectiveExecutionRead(InteractionRecordRead):
    objective_id: UUID
    status: ExecutionStatus
    value: str | None
    photo_id: UUID | None
    reason: str | None
    executed_at: datetime


class ObjectiveExecutionQuery(InteractionRecordQuery):
    objective_id: UUID | None = None


class ProgressCounts(ResponseSchema):
    """Active accounts in the objective's markets, and those by their latest execution."""

    account_count: int
    done_count: int
    failed_count: int


class ObjectiveProgress(ProgressCounts):
    objective_id: UUID


class ObjectiveProgressList(ResponseSchema):
    items: list[ObjectiveProgress]


class ObjectiveProgressQuery(RequestSchema):
    min_end_date: PlainDate | None = None


class OwnerProgress(ProgressCounts):
    owner_user_id: UUID | None


class OwnerProgressList(ResponseSchema):
    items: list[OwnerProgress]


class AccountProgress(ResponseSchema):
    """An account, with its latest execution of the objective."""

    id: UUID
    name: str
    owner_user_id: UUID | None
    execution: ObjectiveExecutionRead | None = None


class AccountProgressQuery(PageQuery):
    owner_user_id: UUID | None = None
    status: Literal["open", "done", "failed"] | None = None
