"""What the fictional products look like, and how they are shelved.

`python -m caskline_dev.demo.shelf_layouts DIRECTORY` writes the dev camera's sample photos,
and two pack shots for the end-to-end tests.
"""

import sys
from pathlib import Path

from PIL import Image

from caskline_dev.demo.shelf_renders import (
    BEER,
    CAN,
    ROUND,
    SQUARE,
    TALL,
    WINE,
    Packaging,
    render_pack_shot,
    render_shelf,
)

# Per shelf, each product's name and its number of facings.
Layout = list[dict[str, int]]

SOLANO = "Solano Blanco"
REPOSADO = "Solano Reposado"
CAYO_LUNA = "Cayo Luna Spiced Rum"
OLD_ANVIL = "Old Anvil Bourbon"
NORRLAND = "Norrland Vodka"
BLUE_HERON = "Blue Heron Vodka"
RED_MESA = "Red Mesa Tequila"
KINGSGATE = "Kingsgate Bourbon"
# In no catalogue, so recognition leaves it unmatched.
MARLOW = "Marlow Cassis"

PACKAGING = {
    SOLANO: Packaging("Solano", TALL, "#D5E6E4", "#1F4E8C", "#F6E7B8", "#1F4E8C", 12),
    REPOSADO: Packaging("Solano", TALL, "#E2B254", "#1F4E8C", "#F6E7B8", "#1F4E8C", 12),
    CAYO_LUNA: Packaging("Cayo Luna", ROUND, "#6E3412", "#14A3A8", "#FFF6DC", "#E9C65A", 24),
    OLD_ANVIL: Packaging("Old Anvil", SQUARE, "#A5541A", "#F3E3B5", "#2B1B10", "#1E1A18", 6),
    NORRLAND: Packaging("Norrland", WINE, "#A9CDEB", "#F8FAFC", "#C81E3A", "#C81E3A", 4),
    BLUE_HERON: Packaging("Blue Heron", TALL, "#DCE6F0", "#0B6B5C", "#FFFFFF", "#0B6B5C", 5),
    RED_MESA: Packaging("Red Mesa", ROUND, "#EBD9A4", "#C2381F", "#FFE9B0", "#5A3318", 3),
    KINGSGATE: Packaging("Kingsgate", SQUARE, "#C9801F", "#17171C", "#E3BC4E", "#8E1420", 8),
    MARLOW: Packaging("Marlow", WINE, "#4A1030", "#B48AD6", "#2A0A20", "#D9D9DE", 7),
    "Ridgeback Pilsner": Packaging(
        "Ridgeback", BEER, "#4A2A10", "#F2C230", "#173A24", "#F2C230", 3
    ),
    "Ridgeback Hazy IPA": Packaging(
        "Ridgeback", CAN, "#F08A24", "#173A24", "#F2C230", "#BFC3C7", 3
    ),
    "Northpass Lager": Packaging("Northpass", CAN, "#2458B8", "#F4F6F8", "#2458B8", "#BFC3C7", 4),
}

# In ascending order of our share.
SPIRITS_LAYOUTS: list[Layout] = [
    [{SOLANO: 2, RED_MESA: 4, BLUE_HERON: 4}, {OLD_ANVIL: 3, KINGSGATE: 5, MARLOW: 2}],
    [{SOLANO: 3, RED_MESA: 3, BLUE_HERON: 3, NORRLAND: 2}, {OLD_ANVIL: 3, KINGSGATE: 5, MARLOW: 2}],
    [{SOLANO: 3, RED_MESA: 2, BLUE_HERON: 4, NORRLAND: 2}, {OLD_ANVIL: 4, KINGSGATE: 4, MARLOW: 2}],
    [
        {SOLANO: 3, REPOSADO: 2, RED_MESA: 3, BLUE_HERON: 3},
        {OLD_ANVIL: 4, KINGSGATE: 3, CAYO_LUNA: 2},
    ],
    [
        {SOLANO: 4, RED_MESA: 2, BLUE_HERON: 2, NORRLAND: 3},
        {OLD_ANVIL: 4, KINGSGATE: 3, CAYO_LUNA: 2},
    ],
]

SAMPLE_LAYOUTS: list[Layout] = [
    [{SOLANO: 4, BLUE_HERON: 4, NORRLAND: 3}, {OLD_ANVIL: 5, KINGSGATE: 2, MARLOW: 3}],
    [{MARLOW: 2, REPOSADO: 3, RED_MESA: 3, NORRLAND: 3}, {CAYO_LUNA: 3, OLD_ANVIL: 4, MARLOW: 3}],
    [
        {"Ridgeback Pilsner": 8, "Northpass Lager": 5},
        {"Northpass Lager": 6, "Ridgeback Hazy IPA": 7},
    ],
]


def render_layout(layout: Layout) -> Image.Image:
    rows = [
        [PACKAGING[name] for name, count in row.items() for _ in range(count)] for row in layout
    ]
    return render_shelf(rows, seed=sum(map(len, rows)))


def write_sample_photos(directory: Path) -> None:
    for number, layout in enumerate(SAMPLE_LAYOUTS, start=1):
        render_layout(layout).save(directory / f"shelf-{number}.jpg", quality=82)
    for file_name, product_name in [("solano.jpg", SOLANO), ("blue-heron.jpg", BLUE_HERON)]:
        render_pack_shot(PACKAGING[product_name]).save(directory / file_name, quality=82)


if __name__ == "__main__":
    write_sample_photos(Path(sys.argv[1]))
