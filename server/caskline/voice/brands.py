"""Replaces near-misses of an org's brand names in a transcript."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass

from jellyfish import metaphone
from rapidfuzz import fuzz, process

# A shorter name is one or two letters away from too many ordinary words.
MIN_BRAND_LENGTH = 6
MAX_PHRASE_WORD_COUNT = 4
MIN_SIMILARITY = 88
MIN_HOMOPHONE_SIMILARITY = 72
WORD_PATTERN = re.compile(r"[^\W_]+(?:[-'][^\W_]{2,})*")


@dataclass(frozen=True)
class Correction:
    start: int
    end: int
    brand: str
    similarity: float


def correct_brand_names(text: str, brands: Iterable[str]) -> str:
    brand_by_letters = {
        letters: brand
        for brand in brands
        if len(letters := _extract_letters(brand)) >= MIN_BRAND_LENGTH
    }
    candidates = [
        correction
        for start, end in _list_phrase_spans(text)
        if (correction := _find_correction(text, start, end, brand_by_letters))
    ]
    accepted: list[Correction] = []
    for candidate in sorted(candidates, key=lambda item: (-item.similarity, item.start - item.end)):
        if all(candidate.end <= other.start or candidate.start >= other.end for other in accepted):
            accepted.append(candidate)
    for correction in sorted(accepted, key=lambda item: -item.start):
        text = text[: correction.start] + correction.brand + text[correction.end :]
    return text


def _extract_letters(text: str) -> str:
    return re.sub(r"[^a-z0-9]", "", unicodedata.normalize("NFKD", text).lower())


def _list_phrase_spans(text: str) -> list[tuple[int, int]]:
    """Return the offsets of each run of words that no punctuation interrupts."""
    words = list(WORD_PATTERN.finditer(text))
    return [
        (first_word.start(), last_word.end())
        for index, first_word in enumerate(words)
        for last_word in words[index : index + MAX_PHRASE_WORD_COUNT]
        if not re.search(r"[.,;:!?]", text[first_word.start() : last_word.end()])
    ]


def _find_correction(
    text: str, start: int, end: int, brand_by_letters: dict[str, str]
) -> Correction | None:
    letters = _extract_letters(text[start:end])
    match = process.extractOne(
        letters, brand_by_letters.keys(), scorer=fuzz.ratio, score_cutoff=MIN_HOMOPHONE_SIMILARITY
    )
    if match is None:
        return None
    brand_letters, similarity, _index = match
    if similarity < MIN_SIMILARITY and metaphone(letters) != metaphone(brand_letters):
        return None
    return Correction(start, end, brand_by_letters[brand_letters], similarity)
