"""Account rows, each with an optional contact."""

import re
from functools import cache
from typing import NamedTuple

from email_validator import EmailNotValidError, validate_email

from caskline.accounts.schemas import MAX_PHONE_DIGITS, MIN_PHONE_DIGITS
from caskline.imports.fields import ImportField
from caskline.imports.issues import IssueCode
from caskline.imports.parsing.addresses import Place, read_places
from caskline.imports.parsing.cells import CellReader
from caskline.spreadsheets.errors import CellError
from caskline.spreadsheets.text import clean_text, clean_value, parse_code

MIN_NAME_LENGTH = 2
MAX_NAME_LENGTH = 120
MAX_ADDRESS_LENGTH = 300


class AccountValues(NamedTuple):
    """What a row says about an account. The choice fields hold the file's own wording."""

    external_id: str | None
    name: str | None
    place: Place
    license_number: str | None
    channel: str | None
    tier: str | None
    market: str | None
    distributor: str | None
    owner: str | None


class ContactValues(NamedTuple):
    name: str | None
    title: str | None
    phone: str | None
    email: str | None


class AccountRow(NamedTuple):
    row_number: int
    account: AccountValues
    contact: ContactValues | None


def parse_accounts(reader: CellReader) -> list[AccountRow]:
    names = [
        trade_name if len(trade_name or "") >= MIN_NAME_LENGTH else legal_name or trade_name
        for trade_name, legal_name in zip(
            reader.read_values(ImportField.NAME, clean_text),
            reader.read_values(ImportField.LEGAL_NAME, clean_text),
            strict=True,
        )
    ]
    accounts = read_account_values(reader, reader.read_codes(ImportField.EXTERNAL_ID), names)
    for row_index, account in enumerate(accounts):
        if account.name is None:
            reader.reject_row(row_index, IssueCode.MISSING_VALUE, ImportField.NAME)
        elif not MIN_NAME_LENGTH <= len(account.name) <= MAX_NAME_LENGTH:
            reader.reject_row(row_index, IssueCode.INVALID_LENGTH, ImportField.NAME, account.name)
    contacts = map(
        ContactValues,
        reader.read_texts(ImportField.CONTACT_NAME),
        reader.read_texts(ImportField.CONTACT_TITLE),
        reader.read_values(ImportField.PHONE, _parse_phone),
        reader.read_values(ImportField.EMAIL, _parse_email),
    )
    return [
        AccountRow(row_number, account, contact if any(contact) else None)
        for row_number, account, contact in zip(
            reader.table.row_numbers, accounts, contacts, strict=True
        )
        if row_number not in reader.issues.errors
    ]


def read_account_values(
    reader: CellReader, external_ids: list[str | None], names: list[str | None]
) -> list[AccountValues]:
    """Return one value per row. Rows that say the same share one object."""
    places = read_places(reader)
    for row_index, place in enumerate(places):
        if len(place.address) > MAX_ADDRESS_LENGTH:
            reader.reject_row(row_index, IssueCode.INVALID_LENGTH, ImportField.ADDRESS)
    return list(
        map(
            cache(AccountValues),
            external_ids,
            names,
            places,
            reader.read_codes(ImportField.LICENSE_NUMBER, is_essential=False),
            reader.read_texts(ImportField.CHANNEL),
            reader.read_texts(ImportField.TIER),
            reader.read_texts(ImportField.MARKET),
            reader.read_texts(ImportField.DISTRIBUTOR),
            reader.read_texts(ImportField.OWNER),
        )
    )


def _parse_phone(cell: str) -> str:
    phone = re.sub(r" ?/ ?", " ", parse_code(cell))
    digit_count = sum(map(str.isdigit, phone))
    if (
        not re.fullmatch(r"\+?[0-9 ().-]{7,39}", phone)
        or not MIN_PHONE_DIGITS <= digit_count <= MAX_PHONE_DIGITS
    ):
        raise CellError(f"{cell!r} is not a phone number of 7 to 15 digits")
    return phone


def _parse_email(cell: str) -> str:
    try:
        return validate_email(clean_value(cell), check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise CellError(f"{cell!r} is not an e-mail address") from error
