from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from caskline.accounts.models import AccountRecord
from caskline.core.models import (
    Base,
    ChangeTracked,
    JsonObject,
    OrgRecord,
    Timestamped,
    build_change_index,
)


class QuestionType(StrEnum):
    SINGLE_CHOICE = "single_choice"
    MULTI_CHOICE = "multi_choice"
    NUMBER = "number"
    TEXT = "text"
    PHOTO = "photo"

    @property
    def has_options(self) -> bool:
        return self in (QuestionType.SINGLE_CHOICE, QuestionType.MULTI_CHOICE)


class ResponseStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"


class Survey(ChangeTracked, Timestamped, OrgRecord):
    __tablename__ = "surveys"
    __table_args__ = (build_change_index(),)

    title: Mapped[str]
    # Empty means every market.
    market_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # The current version's questions, each {id, type, text, options, required}.
    questions: Mapped[list[JsonObject]]
    version: Mapped[int] = mapped_column(default=1)
    active: Mapped[bool] = mapped_column(default=True)
    repeat_interval_days: Mapped[int | None]

    versions: Mapped[list["SurveyVersion"]] = relationship(
        order_by="SurveyVersion.version", passive_deletes="all"
    )


class SurveyVersion(Base):
    """The questions of one version, kept so that responses to it stay valid and readable."""

    __tablename__ = "survey_versions"

    survey_id: Mapped[UUID] = mapped_column(
        ForeignKey("surveys.id", ondelete="CASCADE"), primary_key=True
    )
    version: Mapped[int] = mapped_column(primary_key=True)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("orgs.id"))
    questions: Mapped[list[JsonObject]]


class SurveyResponse(ChangeTracked, AccountRecord):
    __tablename__ = "survey_responses"
    __table_args__ = (
        CheckConstraint("num_nonnulls(visit_id, call_id) = 1", name="visit_or_call"),
        Index(None, "survey_id", "submitted_at"),
        Index(None, "account_id"),
        Index(None, "org_id", "submitted_at"),
        build_change_index(),
    )

    survey_id: Mapped[UUID] = mapped_column(ForeignKey("surveys.id"))
    survey_version: Mapped[int]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    visit_id: Mapped[UUID | None] = mapped_column(ForeignKey("visits.id"), index=True)
    call_id: Mapped[UUID | None] = mapped_column(ForeignKey("phone_calls.id"), index=True)
    status: Mapped[ResponseStatus]
    # Maps a question id to its answer.
    answers: Mapped[JsonObject] = mapped_column(default=dict)
    # The capture time: when the rep submitted the response or saved the draft.
    submitted_at: Mapped[datetime]
