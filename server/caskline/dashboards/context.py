"""One report request: its scope, filters and grouping, as parts of SQL queries."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    Date,
    Select,
    SQLColumnExpression,
    Text,
    cast,
    func,
    null,
    or_,
    select,
)
from sqlalchemy.orm import Session

from caskline.accounts.models import Account
from caskline.catalog.models import Distributor
from caskline.core.clock import get_current_time
from caskline.core.scope import Scope
from caskline.core.sql import match_any_id
from caskline.dashboards.periods import ONE_DAY, Period
from caskline.dashboards.products import ProductIndex, load_product_index
from caskline.dashboards.queries import CountStatement
from caskline.dashboards.schemas import UNASSIGNED, Dimension, Interval, ReportQuery
from caskline.orgs.models import Market
from caskline.sales.measures import get_sales_through_date
from caskline.users.models import User

UserColumn = SQLColumnExpression[UUID | None]

MODELS_BY_DIMENSION: dict[Dimension, type[Market | Distributor | User | Account]] = {
    Dimension.MARKET: Market,
    Dimension.DISTRIBUTOR: Distributor,
    Dimension.REP: User,
    Dimension.ACCOUNT: Account,
}


@dataclass
class ReportContext:
    """A `rep_id` parameter is the column that the rep filter and the rep grouping apply to.

    That is the account's owner, except for work such as a visit, which counts for who did it.
    """

    session: Session
    scope: Scope
    query: ReportQuery

    @cached_property
    def period(self) -> Period:
        return Period(self.query.start_date, self.query.end_date)

    @cached_property
    def interval(self) -> Interval:
        return self.period.choose_interval()

    @cached_property
    def sales_through_date(self) -> date | None:
        return get_sales_through_date(self.session, self.scope.org_id)

    @cached_property
    def products(self) -> ProductIndex:
        return load_product_index(self.session, self.scope.org_id)

    @cached_property
    def market_times(self) -> CTE:
        """Each market's time zone and current date."""
        today = cast(func.timezone(Market.time_zone, get_current_time()), Date)
        return (
            select(Market.id, Market.time_zone, today.label("today"))
            .where(Market.org_id == self.scope.org_id)
            .cte("market_times")
            .prefix_with("MATERIALIZED")
        )

    def filter_accounts(
        self, rep_id: UserColumn = Account.owner_user_id
    ) -> list[ColumnElement[bool]]:
        """Match the accounts in scope that pass every account filter but the distributor."""
        query = self.query
        conditions = [
            Account.org_id == self.scope.org_id,
            self.scope.filter_market(Account.market_id),
        ]
        if query.market_id:
            conditions.append(Account.market_id == query.market_id)
        if query.rep_id:
            conditions.append(rep_id == (None if query.rep_id == UNASSIGNED else query.rep_id))
        if query.channel:
            conditions.append(Account.channel == query.channel.value)
        if query.tier:
            conditions.append(Account.tier == query.tier.value)
        return conditions

    def filter_served_accounts(
        self, rep_id: UserColumn = Account.owner_user_id
    ) -> list[ColumnElement[bool]]:
        """Like `filter_accounts`, and match only the accounts of the filtered distributor."""
        conditions = self.filter_accounts(rep_id)
        if self.query.distributor_id == UNASSIGNED:
            conditions.append(func.cardinality(Account.distributor_ids) == 0)
        elif self.query.distributor_id:
            conditions.append(Account.distributor_ids.contains([self.query.distributor_id]))
        return conditions

    def get_group_column(
        self, rep_id: UserColumn = Account.owner_user_id
    ) -> SQLColumnExpression[Any]:
        columns: dict[Dimension, SQLColumnExpression[Any]] = {
            Dimension.MARKET: Account.market_id,
            Dimension.DISTRIBUTOR: Account.distributor_ids,
            Dimension.REP: rep_id,
            Dimension.ACCOUNT: Account.id,
        }
        return columns[self.query.group_by]

    def format_group_key(self, group_column: SQLColumnExpression[Any]) -> ColumnElement[str]:
        """Convert a value of `get_group_column` to a group key of `GroupedSums`."""
        if self.query.group_by is Dimension.DISTRIBUTOR:
            return func.array_to_string(group_column, ",")
        return func.coalesce(cast(group_column, Text), "")

    def select_group_key(self, rep_id: UserColumn = Account.owner_user_id) -> Select[str]:
        """Start a query of the filtered accounts, whose first column is the group key."""
        return (
            select(self.format_group_key(self.get_group_column(rep_id)))
            .select_from(Account)
            .where(*self.filter_served_accounts(rep_id))
        )

    def select_groups(
        self,
        rep_id: UserColumn = Account.owner_user_id,
        subject_id: SQLColumnExpression[UUID] | None = None,
    ) -> CountStatement:
        """Start the statement of a `CountQuery`."""
        statement, group_column = self.select_group_key(rep_id), self.get_group_column(rep_id)
        if subject_id is None:
            return statement.add_columns(null()).group_by(group_column)
        return statement.add_columns(subject_id).group_by(
            func.grouping_sets(group_column, subject_id)
        )

    def filter_period(self, instant: SQLColumnExpression[Any]) -> list[ColumnElement[bool]]:
        """Match instants within the period, in the time zone of the account's market."""
        start, end = self.period.start, self.period.end
        time_zone = select(Market.time_zone).where(Market.id == Account.market_id).scalar_subquery()
        local_date = cast(func.timezone(time_zone, instant), Date)
        # Converting is slow, and only an instant within a day of either end depends on the zone.
        return [
            instant.between(start - ONE_DAY, end + 2 * ONE_DAY),
            or_(instant.between(start + ONE_DAY, end), local_date.between(start, end)),
        ]

    def load_names(self, dimension: Dimension, ids: Collection[str]) -> dict[str, str]:
        model = MODELS_BY_DIMENSION[dimension]
        record_ids = [UUID(record_id) for record_id in ids if record_id]
        rows = self.session.execute(
            select(cast(model.id, Text), model.name).where(
                model.org_id == self.scope.org_id,
                match_any_id(model.id, record_ids),
            )
        )
        return dict(rows.all())
