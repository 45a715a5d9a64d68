"""The rows of the account, visit and sales exports."""

from collections.abc import Iterator
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Select, func, literal, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from caskline.accounts.models import Account, Contact, LocationPrecision
from caskline.catalog.models import Distributor, Product, Supplier
from caskline.core.scope import Scope
from caskline.exports.account_filters import filter_exported_accounts
from caskline.exports.labels import translate_enum, translate_label, translate_labels
from caskline.exports.schemas import AccountExportQuery, SalesExportQuery, VisitExportQuery
from caskline.notes.models import Note
from caskline.orgs.models import Market
from caskline.sales.measures import convert_to_cases
from caskline.sales.models import Depletion
from caskline.spreadsheets.writing import Cell
from caskline.users.models import Language, User
from caskline.visits.models import Visit
from caskline.visits.schemas import VisitQuery
from caskline.visits.service import build_visit_conditions

FETCH_ROW_COUNT = 2000

ACCOUNT_HEADERS = (
    *("Account ID", "Account name", "Address", "Latitude", "Longitude", "Channel", "Tier"),
    *("Market", "Distributor", "Sales rep", "License number", "Last visit"),
    *("Contact name", "Contact title", "Phone", "E-mail"),
    *("Approximate latitude", "Approximate longitude"),
)
VISIT_HEADERS = (
    *("Account ID", "Account name", "Address", "Market", "Sales rep", "Status"),
    *("Check-in", "Check-out", "Minutes", "Distance (m)", "Flagged", "Notes"),
)
SALES_HEADERS = (
    *("Date", "Distributor", "Account ID", "Account name", "Market", "Item code", "Product name"),
    *("Brand", "Supplier", "Category", "Size (ml)", "Units", "9 L cases", "Amount"),
)


class Export(NamedTuple):
    headers: list[str]
    row_count: int
    rows: Iterator[list[Cell]]


def export_accounts(session: Session, scope: Scope, query: AccountExportQuery) -> Export:
    """One row per contact, and one for an account without contacts, as the importer reads it."""
    statement = (
        select(Account, Market, User.name, Contact)
        .join(Market, Market.id == Account.market_id)
        .outerjoin(User, User.id == Account.owner_user_id)
        .outerjoin(Contact, Contact.account_id == Account.id)
        .where(*filter_exported_accounts(session, scope, query, includes_archived=False))
        .order_by(Account.sort_name, Account.id, Contact.name)
    )
    distributors = select(Distributor.id, Distributor.name).where(
        Distributor.org_id == scope.org_id
    )
    distributor_names = dict(session.execute(distributors).all())
    row_count = _count_rows(session, statement)
    rows = (
        _format_account(account, market, owner_name, contact, distributor_names, query.language)
        for account, market, owner_name, contact in session.execute(
            statement.execution_options(yield_per=FETCH_ROW_COUNT)
        )
    )
    return Export(translate_labels(query.language, ACCOUNT_HEADERS), row_count, rows)


def export_visits(session: Session, scope: Scope, query: VisitExportQuery) -> Export:
    visit_filter = VisitQuery.model_validate(
        query.model_dump(include={"user_id", "status", "flagged_only", "since", "before"})
    )
    notes = select(
        func.string_agg(Note.text, aggregate_order_by(literal("\n"), Note.created_at))
    ).where(Note.account_id == Visit.account_id, Note.visit_id == Visit.id)
    statement = (
        select(Visit, Account, Market, User.name, notes.scalar_subquery())
        .join(Account, Account.id == Visit.account_id)
        .join(Market, Market.id == Account.market_id)
        .join(User, User.id == Visit.user_id)
        .where(
            *build_visit_conditions(scope, visit_filter),
            *filter_exported_accounts(session, scope, query, includes_archived=True),
        )
        .order_by(Visit.check_in_at.desc(), Visit.id)
    )
    row_count = _count_rows(session, statement)
    rows = (
        _format_visit(visit, account, market, user_name, note_text, query.language)
        for visit, account, market, user_name, note_text in session.execute(
            statement.execution_options(yield_per=FETCH_ROW_COUNT)
        )
    )
    return Export(translate_labels(query.language, VISIT_HEADERS), row_count, rows)


def export_sales(session: Session, scope: Scope, query: SalesExportQuery) -> Export:
    statement = (
        select(
            *(Depletion.date, Distributor.name, Account.external_id, Account.name, Market.name),
            *(Product.item_code, Product.name, Product.brand, Supplier.name, Product.category),
            *(Product.size_ml, Depletion.units, Depletion.amount_cents),
        )
        .join_from(Depletion, Account, Account.id == Depletion.account_id)
        .join(Market, Market.id == Account.market_id)
        .join(Distributor, Distributor.id == Depletion.distributor_id)
        .join(Product, Product.id == Depletion.product_id)
        .join(Supplier, Supplier.id == Product.supplier_id)
        .where(*_filter_sales(session, scope, query))
        .order_by(Depletion.date, Account.sort_name, Depletion.line_key)
    )
    row_count = _count_rows(session, statement)
    rows: Iterator[list[Cell]] = (
        [
            *cells,
            translate_enum(query.language, category),
            size_ml,
            units,
            round(convert_to_cases(units * size_ml), 4),
            Decimal(amount_cents).scaleb(-2),
        ]
        for *cells, category, size_ml, units, amount_cents in session.execute(
            statement.execution_options(yield_per=FETCH_ROW_COUNT)
        )
    )
    return Export(translate_labels(query.language, SALES_HEADERS), row_count, rows)


def _filter_sales(
    session: Session, scope: Scope, query: SalesExportQuery
) -> Iterator[ColumnElement[bool]]:
    account_query = query.model_copy(update={"supplier_id": [], "distributor_id": []})
    yield from filter_exported_accounts(session, scope, account_query, includes_archived=True)
    yield Depletion.org_id == scope.org_id
    if query.supplier_id:
        yield Product.supplier_id.in_(query.supplier_id)
    if query.distributor_id:
        yield Depletion.distributor_id.in_(query.distributor_id)
    if query.start_date:
        yield Depletion.date >= query.start_date
    if query.end_date:
        yield Depletion.date <= query.end_date


def _count_rows(session: Session, statement: Select[*tuple[object, ...]]) -> int:
    counted = statement.with_only_columns(func.count(), maintain_column_froms=True).order_by(None)
    return session.execute(counted).scalar_one()


def _convert_to_market_time(instant: datetime | None, market: Market) -> datetime | None:
    return instant and instant.astimezone(ZoneInfo(market.time_zone))


def _format_account(
    account: Account,
    market: Market,
    owner_name: str | None,
    contact: Contact | None,
    distributor_names: dict[UUID, str],
    language: Language,
) -> list[Cell]:
    # A city's center in the Latitude column would be imported again as the exact position.
    is_precise = account.location_precision in (LocationPrecision.EXACT, LocationPrecision.ADDRESS)
    position, no_position = (account.lat, account.lng), (None, None)
    return [
        account.external_id,
        account.name,
        account.address,
        *(position if is_precise else no_position),
        translate_enum(language, account.channel),
        account.tier.value,
        market.name,
        "; ".join(filter(None, map(distributor_names.get, account.distributor_ids))),
        owner_name,
        account.license_number,
        _convert_to_market_time(account.last_visit_at, market),
        *((contact.name, contact.title, contact.phone, contact.email) if contact else [None] * 4),
        *(no_position if is_precise else position),
    ]


def _format_visit(
    visit: Visit,
    account: Account,
    market: Market,
    user_name: str,
    note_text: str | None,
    language: Language,
) -> list[Cell]:
    duration = visit.check_out_at - visit.check_in_at if visit.check_out_at else None
    return [
        account.external_id,
        account.name,
        account.address,
        market.name,
        user_name,
        translate_enum(language, visit.status),
        _convert_to_market_time(visit.check_in_at, market),
        _convert_to_market_time(visit.check_out_at, market),
        None if duration is None else round(duration.total_seconds() / 60),
        visit.distance_m,
        translate_label(language, "Yes" if visit.flagged else "No"),
        note_text,
    ]
