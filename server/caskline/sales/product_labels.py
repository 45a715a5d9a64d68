import re

from caskline.catalog.models import Product

SIZE_PATTERN = re.compile(r"\d\s?(ml|cl|l|oz)\b", re.IGNORECASE)


def format_product_label(product: Product) -> str:
    """Return brand, name and size, leaving out whichever the name already contains."""
    label = product.name
    if product.brand.casefold() not in label.casefold():
        label = f"{product.brand} {label}"
    if SIZE_PATTERN.search(label):
        return label
    size_ml = product.size_ml
    amount, unit = (f"{size_ml / 1000:g}", "L") if size_ml >= 1000 else (str(size_ml), "mL")
    return f"{label} {amount}\N{NO-BREAK SPACE}{unit}"
