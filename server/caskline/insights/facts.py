"""The figures behind each kind of insight, and their English wording.

They are stored and sent as an insight's `params`, from which the app words it in any language.
"""

from abc import abstractmethod
from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from caskline.core.schemas import ResponseSchema


def format_days(count: int) -> str:
    return "1 day" if count == 1 else f"{count} days"


def format_cases(cases: float) -> str:
    number = f"{cases:,.2f}" if cases < 0.1 else f"{cases:,.1f}".removesuffix(".0")
    return f"{number} case" if number == "1" else f"{number} cases"


def format_date(value: date) -> str:
    return f"{value:%b} {value.day}"


class BaseFacts(ResponseSchema):
    @abstractmethod
    def get_fingerprint(self) -> str:
        """Return a key that changes only when a resolved insight should come back."""

    @abstractmethod
    def format_action(self) -> str: ...

    @abstractmethod
    def format_reason(self) -> str: ...


class OrderFacts(BaseFacts):
    interval_days: int
    idle_days: int
    last_order_date: date
    sales_through_date: date

    def format_cadence(self) -> str:
        return f"They order about every {format_days(self.interval_days)}."

    def format_idle_period(self) -> str:
        return f"nothing in the {self.idle_days} days to {format_date(self.sales_through_date)}"


class LapseRiskFacts(OrderFacts):
    code: Literal["lapse_risk"] = "lapse_risk"
    risk: float
    monthly_cases: float

    def get_fingerprint(self) -> str:
        return self.last_order_date.isoformat()

    def format_action(self) -> str:
        return "Check in before they stop buying"

    def format_reason(self) -> str:
        return (
            f"They buy {format_cases(self.monthly_cases)} a month, about every "
            f"{format_days(self.interval_days)}, but ordered {self.format_idle_period()}."
        )


class ProductOrderFacts(OrderFacts):
    product_id: UUID
    product_name: str

    def get_fingerprint(self) -> str:
        return f"{self.product_id}/{self.last_order_date}"


class ReorderLateFacts(ProductOrderFacts):
    code: Literal["reorder_late"] = "reorder_late"
    last_order_cases: float

    def format_action(self) -> str:
        return f"Take a reorder of {self.product_name}"

    def format_reason(self) -> str:
        return (
            f"{self.format_cadence()} The last order was {format_cases(self.last_order_cases)} on "
            f"{format_date(self.last_order_date)}, then {self.format_idle_period()}."
        )


class LostPlacementFacts(ProductOrderFacts):
    code: Literal["lost_placement"] = "lost_placement"
    monthly_cases: float

    def format_action(self) -> str:
        return f"Win back {self.product_name}"

    def format_reason(self) -> str:
        return (
            f"They bought {format_cases(self.monthly_cases)} a month until "
            f"{format_date(self.last_order_date)}, then {self.format_idle_period()}."
        )


class NewPlacementFacts(BaseFacts):
    code: Literal["new_placement"] = "new_placement"
    product_id: UUID
    product_name: str
    peer_count: int
    peer_buyer_count: int
    monthly_cases: float

    def get_fingerprint(self) -> str:
        return str(self.product_id)

    def format_action(self) -> str:
        return f"Pitch {self.product_name}"

    def format_reason(self) -> str:
        return (
            f"{self.peer_buyer_count} of the {self.peer_count} most similar accounts buy it, "
            f"about {format_cases(self.monthly_cases)} a month each."
        )


class ShelfShareFallingFacts(BaseFacts):
    code: Literal["shelf_share_falling"] = "shelf_share_falling"
    photo_id: UUID
    brand: str
    facings: int
    previous_facings: int
    share: float
    previous_share: float
    previous_date: date

    def get_fingerprint(self) -> str:
        return f"{self.photo_id}/{self.brand}"

    def format_action(self) -> str:
        return f"Win back {self.brand} facings"

    def format_reason(self) -> str:
        return (
            f"Down from {self.previous_facings} facings to {self.facings} since "
            f"{format_date(self.previous_date)}. Share of shelf fell from "
            f"{self.previous_share:.0%} to {self.share:.0%}."
        )


class VisitOverdueFacts(BaseFacts):
    code: Literal["visit_overdue"] = "visit_overdue"
    tier: str
    interval_days: int
    idle_days: int
    last_visit_date: date

    def get_fingerprint(self) -> str:
        return self.last_visit_date.isoformat()

    def format_action(self) -> str:
        return "Schedule a visit"

    def format_reason(self) -> str:
        return (
            f"The last visit was {format_days(self.idle_days)} ago. Tier {self.tier} accounts are "
            f"due every {format_days(self.interval_days)}."
        )


class ObjectiveEndingFacts(BaseFacts):
    code: Literal["objective_ending"] = "objective_ending"
    objective_id: UUID
    objective_title: str
    end_date: date

    def get_fingerprint(self) -> str:
        return f"{self.objective_id}/{self.end_date}"

    def format_action(self) -> str:
        return self.objective_title

    def format_reason(self) -> str:
        return f"This objective ends on {format_date(self.end_date)} and is not done here yet."


Facts = Annotated[
    LapseRiskFacts
    | ReorderLateFacts
    | LostPlacementFacts
    | NewPlacementFacts
    | ShelfShareFallingFacts
    | VisitOverdueFacts
    | ObjectiveEndingFacts,
    Field(discriminator="code"),
]
