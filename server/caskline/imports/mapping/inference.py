"""Mapping of fields that no header names, from the columns' values alone."""

import re
from collections.abc import Callable
from itertools import pairwise
from statistics import median

from caskline.imports.fields import FIELDS_BY_KIND, ColumnMapping, ImportField, ImportKind
from caskline.imports.mapping import content
from caskline.imports.mapping.content import ColumnSample
from caskline.imports.mapping.headers import compact_header
from caskline.spreadsheets.dates import is_date

MIN_MATCH_RATIO = 0.8
MIN_STREET_RATIO = 0.5

_OTHER_PARTY_HEADER = re.compile(r"mail|postal|bill|owner|taxpayer|agent", re.IGNORECASE)


def infer_fields(kind: ImportKind, samples: list[ColumnSample], mapping: ColumnMapping) -> None:
    """Add to `mapping` each field whose values only one unmapped column has."""
    inference = _FieldInference(kind, samples, mapping)
    inference.map_only_match(ImportField.LOCATION, content.is_point, MIN_STREET_RATIO)
    inference.map_coordinates()
    inference.map_only_match(ImportField.DATE, _is_spelled_date)
    inference.map_region()
    if kind is not ImportKind.ACCOUNTS:
        return
    inference.map_address()
    if not any(sample.header for sample in samples) or not inference.has_name():
        inference.map_only_match(ImportField.EMAIL, content.is_email)
        inference.map_only_match(ImportField.PHONE, content.is_phone)
        inference.map_name()
        inference.map_locality()


def _is_spelled_date(value: str) -> bool:
    return not re.fullmatch(r"[\d]+([.,]\d+)?", value) and is_date(value)


def _is_precise_degrees(value: str) -> bool:
    return bool(re.search(r"[.,]\d{3}", value)) and content.is_degrees(value)


def _get_median_degrees(sample: ColumnSample) -> float:
    return median(value for value in map(content.read_degrees, sample.values) if value is not None)


def is_longitude_first(first: ColumnSample, second: ColumnSample) -> bool:
    """Return whether the pair read as (latitude, longitude) is invalid or in Antarctica."""
    first_degrees, second_degrees = _get_median_degrees(first), _get_median_degrees(second)
    return not -60 <= first_degrees <= 80 and -60 <= second_degrees <= 80


class _FieldInference:
    def __init__(
        self, kind: ImportKind, samples: list[ColumnSample], mapping: ColumnMapping
    ) -> None:
        self._fields = FIELDS_BY_KIND[kind]
        self._samples = samples
        self._mapping = mapping

    def has_name(self) -> bool:
        return ImportField.NAME in self._mapping or ImportField.LEGAL_NAME in self._mapping

    def map_only_match(
        self,
        field: ImportField,
        predicate: Callable[[str], object],
        min_ratio: float = MIN_MATCH_RATIO,
    ) -> None:
        if self._is_unmapped(field):
            matches = self._list_matches(predicate, min_ratio)
            if len(matches) == 1:
                self._mapping[field] = matches[0].index

    def map_coordinates(self) -> None:
        if not self._is_unmapped(ImportField.LAT) or ImportField.LNG in self._mapping:
            return
        pairs = [
            (first, second)
            for first, second in pairwise(self._list_matches(_is_precise_degrees))
            if second.index == first.index + 1
        ]
        if len(pairs) == 1 and ImportField.LOCATION not in self._mapping:
            first, second = pairs[0]
            lat, lng = (second, first) if is_longitude_first(first, second) else (first, second)
            self._mapping[ImportField.LAT] = lat.index
            self._mapping[ImportField.LNG] = lng.index

    def map_address(self) -> None:
        matches = [
            sample
            for sample in self._list_matches(content.is_street, MIN_STREET_RATIO)
            if not _OTHER_PARTY_HEADER.search(sample.header or "")
        ]
        if self._is_unmapped(ImportField.ADDRESS) and matches:
            best = max(matches, key=lambda sample: sample.measure_ratio(content.is_street))
            self._mapping[ImportField.ADDRESS] = best.index

    def map_region(self) -> None:
        """Map a "Region" column that directly follows the city. Elsewhere it is a sales region."""
        for previous, sample in pairwise(self._samples):
            follows_city = previous.index == self._mapping.get(ImportField.CITY)
            if follows_city and compact_header(sample.header or "") == "region":
                self._map_if_unmapped(ImportField.REGION, sample)

    def map_name(self) -> None:
        """Map the varied text column that is nearest to the address."""
        address_index = self._mapping.get(ImportField.ADDRESS)
        if self.has_name() or address_index is None:
            return
        matches = [
            sample
            for sample in self._list_matches(content.is_words)
            if sample.distinct_ratio >= 0.5 and sample.measure_ratio(content.is_postal_code) < 0.5
        ]
        before = [sample for sample in matches if sample.index < address_index]
        if len(before) == 1 or len(matches) == 1:
            self._mapping[ImportField.NAME] = (before or matches)[0].index

    def map_locality(self) -> None:
        """Map the city, region and postal code where they directly follow the address."""
        address_index = self._mapping.get(ImportField.ADDRESS)
        if address_index is None:
            return
        for sample in self._samples[address_index + 1 : address_index + 4]:
            if sample.measure_ratio(content.is_postal_code) >= MIN_MATCH_RATIO:
                self._map_if_unmapped(ImportField.POSTAL_CODE, sample)
                return
            if sample.measure_ratio(re.compile(r"[A-Z]{2,3}").fullmatch) >= MIN_MATCH_RATIO:
                self._map_if_unmapped(ImportField.REGION, sample)
            elif sample.measure_ratio(content.is_words) >= MIN_MATCH_RATIO:
                self._map_if_unmapped(ImportField.CITY, sample)

    def _map_if_unmapped(self, field: ImportField, sample: ColumnSample) -> None:
        if self._is_unmapped(field) and sample.index not in self._mapping.values():
            self._mapping[field] = sample.index

    def _is_unmapped(self, field: ImportField) -> bool:
        return field in self._fields and field not in self._mapping

    def _list_matches(
        self, predicate: Callable[[str], object], min_ratio: float = MIN_MATCH_RATIO
    ) -> list[ColumnSample]:
        return [
            sample
            for sample in self._samples
            if sample.index not in self._mapping.values()
            and sample.measure_ratio(predicate) >= min_ratio
        ]
