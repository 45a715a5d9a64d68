"""The suggested mapping of a table: headers first, confirmed and completed by the values."""

import hashlib
from collections import Counter

from caskline.imports.fields import FIELDS_BY_KIND, ColumnMapping, ImportField, ImportKind
from caskline.imports.mapping import content
from caskline.imports.mapping.content import ColumnSample, matches_content, sample_column
from caskline.imports.mapping.headers import compact_header, rank_header
from caskline.imports.mapping.inference import infer_fields, is_longitude_first
from caskline.spreadsheets.table import Table
from caskline.spreadsheets.text import is_blank

MIN_IDENTIFYING_RATIO = 0.995

# A wrong guess between two equally good columns would change every row's figures.
_TIE_SENSITIVE_FIELDS = frozenset({ImportField.DATE, ImportField.UNIT_COUNT, ImportField.AMOUNT})

_SUBSTITUTES = {
    ImportKind.ACCOUNTS: {ImportField.NAME: ImportField.LEGAL_NAME},
    ImportKind.PRODUCTS: {ImportField.PRODUCT_NAME: ImportField.BRAND},
}


def suggest_mapping(kind: ImportKind, table: Table) -> ColumnMapping:
    samples = [sample_column(index, column) for index, column in enumerate(table.columns)]
    mapping = _match_headers(kind, samples)
    _correct_coordinates(samples, mapping)
    infer_fields(kind, samples, mapping)
    _remove_redundant_fields(samples, mapping)
    _remove_ambiguous_ids(table, mapping)
    return {field: mapping[field] for field in FIELDS_BY_KIND[kind] if field in mapping}


def compute_layout_key(table: Table) -> str:
    """Return a key that is equal for files with the same columns in the same order."""
    if table.has_header:
        parts = [compact_header(column.header or "") for column in table.columns]
    else:
        samples = [sample_column(index, column) for index, column in enumerate(table.columns)]
        parts = [str(sample.measure_ratio(content.is_words) >= 0.5) for sample in samples]
    return hashlib.sha256("|".join(parts).encode()).hexdigest()


def _match_headers(kind: ImportKind, samples: list[ColumnSample]) -> ColumnMapping:
    """Assign columns to fields, best header first, each column and field at most once."""
    candidates = [
        (rank, field_order, sample.index, field)
        for field_order, field in enumerate(FIELDS_BY_KIND[kind])
        for sample in samples
        if sample.header
        and (rank := rank_header(kind, field, sample.header)) is not None
        and matches_content(field, sample, rank)
    ]
    tie_counts = Counter((field, rank) for rank, _, _, field in candidates)
    mapping: ColumnMapping = {}
    undecided_fields = set()
    for rank, _, index, field in sorted(candidates):
        if field in mapping or field in undecided_fields or index in mapping.values():
            continue
        if field in _TIE_SENSITIVE_FIELDS and tie_counts[field, rank] > 1:
            undecided_fields.add(field)
        else:
            mapping[field] = index
    for field, substitute in _SUBSTITUTES.get(kind, {}).items():
        if field not in mapping and substitute in mapping:
            mapping[field] = mapping.pop(substitute)
    return mapping


def _correct_coordinates(samples: list[ColumnSample], mapping: ColumnMapping) -> None:
    """Unmap a lone coordinate, and swap a pair whose headers are the wrong way round."""
    lat_index, lng_index = mapping.pop(ImportField.LAT, None), mapping.pop(ImportField.LNG, None)
    if lat_index is None or lng_index is None:
        return
    if is_longitude_first(samples[lat_index], samples[lng_index]):
        lat_index, lng_index = lng_index, lat_index
    mapping[ImportField.LAT], mapping[ImportField.LNG] = lat_index, lng_index


def _remove_redundant_fields(samples: list[ColumnSample], mapping: ColumnMapping) -> None:
    address_index = mapping.get(ImportField.ADDRESS)
    if address_index is None or samples[address_index].measure_ratio(_starts_with_number) > 0.5:
        for field in (
            ImportField.STREET_NUMBER,
            ImportField.STREET_DIRECTION,
            ImportField.STREET_TYPE,
        ):
            mapping.pop(field, None)
    if ImportField.AMOUNT in mapping:
        mapping.pop(ImportField.UNIT_PRICE, None)
    if ImportField.LINE_ID in mapping:
        mapping.pop(ImportField.INVOICE_NUMBER, None)
    # "Bottles Sold" is the whole quantity. A bare "Bottles" beside "Cases" may be the whole
    # quantity or only the loose bottles, which the user has to decide.
    if ImportField.UNIT_COUNT in mapping and ImportField.CASE_COUNT in mapping:
        unit_sample = samples[mapping[ImportField.UNIT_COUNT]]
        del mapping[ImportField.CASE_COUNT]
        header_rank = rank_header(
            ImportKind.SALES, ImportField.UNIT_COUNT, unit_sample.header or ""
        )
        if header_rank != 0 and "0" in unit_sample.values:
            del mapping[ImportField.UNIT_COUNT]


def _starts_with_number(value: str) -> bool:
    first_word = value.partition(" ")[0]
    return first_word[:1].isdigit() and not first_word.lower().endswith(("st", "nd", "rd", "th"))


def _remove_ambiguous_ids(table: Table, mapping: ColumnMapping) -> None:
    """Unmap an id that repeats for different records, such as an owner's or an invoice's."""
    identified_fields = {
        ImportField.EXTERNAL_ID: (ImportField.NAME, ImportField.ADDRESS),
        ImportField.LINE_ID: (ImportField.DATE, ImportField.ITEM_CODE, ImportField.PRODUCT_NAME),
    }
    for id_field, fields in identified_fields.items():
        if id_field not in mapping:
            continue
        id_column = table.columns[mapping[id_field]]
        if len(id_column.values) == table.row_count:
            continue
        columns = [table.columns[mapping[field]].codes for field in fields if field in mapping]
        blank_codes = {code for code, value in enumerate(id_column.values) if is_blank(value)}
        records = {
            record
            for record in zip(id_column.codes, *columns, strict=True)
            if record[0] not in blank_codes
        }
        if len(id_column.values) - len(blank_codes) < MIN_IDENTIFYING_RATIO * len(records):
            del mapping[id_field]
