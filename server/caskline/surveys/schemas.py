from datetime import datetime
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, StrictFloat, model_validator
from pydantic_core import PydanticCustomError

from caskline.core.clock import get_current_time
from caskline.core.schemas import (
    IdList,
    Instant,
    PatchSchema,
    PlainDate,
    RequestSchema,
    ResponseSchema,
)
from caskline.exports.responses import ExportFormat
from caskline.interactions.schemas import (
    InteractionRecordCreate,
    InteractionRecordQuery,
    InteractionRecordRead,
)
from caskline.surveys.models import QuestionType, ResponseStatus
from caskline.users.models import Language

MIN_OPTION_COUNT = 2
MAX_QUESTION_COUNT = 50

# An option, text or photo id; a number; or the chosen options.
Answer = str | StrictFloat | list[str]


class QuestionInput(RequestSchema):
    id: UUID = Field(
        default_factory=uuid4, description="Keep it across edits, so that the report merges them."
    )
    type: QuestionType
    text: str = Field(min_length=1, max_length=300)
    options: list[Annotated[str, Field(min_length=1, max_length=100)]] = Field(
        default_factory=list, max_length=30
    )
    required: bool = False

    @model_validator(mode="after")
    def validate_options(self) -> Self:
        if self.type.has_options and len(self.options) < MIN_OPTION_COUNT:
            raise PydanticCustomError("too_few_options", "A choice question needs two options")
        if self.options and not self.type.has_options:
            raise PydanticCustomError("not_allowed", "Only a choice question has options")
        if len(set(self.options)) < len(self.options):
            raise PydanticCustomError("duplicate_option", "Options must be distinct")
        return self


def require_distinct_ids(questions: list[QuestionInput]) -> list[QuestionInput]:
    if len({question.id for question in questions}) < len(questions):
        raise PydanticCustomError("duplicate_question", "Question ids must be distinct")
    return questions


SurveyTitle = Annotated[str, Field(min_length=1, max_length=200)]
RepeatInterval = Annotated[int, Field(ge=1, le=365)]
QuestionList = Annotated[
    list[QuestionInput],
    Field(min_length=1, max_length=MAX_QUESTION_COUNT),
    AfterValidator(require_distinct_ids),
]


class SurveyCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    title: SurveyTitle
    market_ids: IdList = Field(default_factory=list, description="Empty means every market.")
    questions: QuestionList
    active: bool = True
    repeat_interval_days: RepeatInterval | None = None


class SurveyUpdate(PatchSchema):
    nullable_fields = frozenset({"repeat_interval_days"})

    title: SurveyTitle | None = None
    market_ids: IdList | None = None
    questions: QuestionList | None = None
    active: bool | None = None
    repeat_interval_days: RepeatInterval | None = None


class Question(ResponseSchema):
    id: str
    type: QuestionType
    text: str
    options: list[str]
    required: bool


class SurveyVersionRead(ResponseSchema):
    version: int
    questions: list[Question]


class SurveyRead(ResponseSchema):
    id: UUID
    title: str
    market_ids: list[UUID]
    questions: list[Question]
    version: int
    active: bool
    repeat_interval_days: int | None
    versions: list[SurveyVersionRead] = Field(description="Every version, oldest first.")


class SurveyResponseCreate(InteractionRecordCreate):
    survey_id: UUID
    survey_version: int = Field(ge=1, le=1_000_000, description="The version that was answered.")
    status: ResponseStatus = Field(
        default=ResponseStatus.SUBMITTED,
        description="A draft may lack required answers, and only its author reads it.",
    )
    answers: dict[str, Answer] = Field(
        max_length=MAX_QUESTION_COUNT, description="By question id. A blank answer is dropped."
    )
    submitted_at: Instant = Field(default_factory=get_current_time, description="The capture time.")


class SurveyResponseRead(InteractionRecordRead):
    survey_id: UUID
    survey_version: int
    status: ResponseStatus
    answers: dict[str, Answer]
    submitted_at: datetime


class SurveyResponseQuery(InteractionRecordQuery):
    survey_id: UUID | None = None


class SurveyReportQuery(RequestSchema):
    """Both dates are inclusive, in each account's market's time zone."""

    market_id: UUID | None = None
    start_date: PlainDate | None = None
    end_date: PlainDate | None = None


class SurveyExportQuery(SurveyReportQuery):
    format: ExportFormat
    language: Language = Language.ENGLISH


class OptionCount(ResponseSchema):
    option: str
    count: int


class NumberSummary(ResponseSchema):
    minimum: float
    median: float
    mean: float
    maximum: float


class RecentAnswer(ResponseSchema):
    response_id: UUID
    account_id: UUID
    account_name: str
    submitted_at: datetime
    value: str = Field(description="The text, or the photo's id.")


class QuestionBreakdown(ResponseSchema):
    question: Question
    is_removed: bool = Field(description="The question is not in the current version.")
    answer_count: int
    option_counts: list[OptionCount] = Field(default_factory=list)
    number_summary: NumberSummary | None = None
    recent_answers: list[RecentAnswer] = Field(default_factory=list)


class SurveyReport(ResponseSchema):
    response_count: int
    rep_count: int
    account_count: int = Field(description="Accounts with a matching response.")
    eligible_account_count: int = Field(description="Active accounts in the survey's markets.")
    last_submitted_at: datetime | None
    questions: list[QuestionBreakdown]
