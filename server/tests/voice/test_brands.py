import pytest

from caskline.voice.brands import correct_brand_names

BRANDS = ["Solano", "Old Anvil", "Norrland", "Cayo Luna", "Kingsgate", "Añoranza", "Bass"]


@pytest.mark.parametrize(
    ("transcript", "expected"),
    [
        ("Five cases of Salano.", "Five cases of Solano."),
        ("Norland vodka is out.", "Norrland vodka is out."),
        ("She likes old anvel rye", "She likes Old Anvil rye"),
        ("They moved Kings gate up", "They moved Kingsgate up"),
        ("Kayo Luna and so lano", "Cayo Luna and Solano"),
        ("Two of anoranza", "Two of Añoranza"),
        ("Salano's price", "Solano's price"),
        ("I have a Norland display", "I have a Norrland display"),
    ],
)
def test_near_misses_are_corrected(transcript: str, expected: str) -> None:
    assert correct_brand_names(transcript, BRANDS) == expected


@pytest.mark.parametrize(
    "transcript",
    [
        "The salon next door took so long.",
        "Put it at the base of the shelf.",
        "The owner is in Holland until the king's birthday.",
        "The stock is old. Anvil shaped signs are gone.",
    ],
)
def test_ordinary_words_are_unchanged(transcript: str) -> None:
    assert correct_brand_names(transcript, BRANDS) == transcript
