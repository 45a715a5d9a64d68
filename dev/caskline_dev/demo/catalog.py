from caskline.catalog.models import Category, Distributor, Product, Supplier
from caskline_dev.demo.context import Demo

DISTRIBUTOR_NAMES = ["Prairie Beverage", "Two Rivers Distributing", "Bluffside Wine & Beer"]
COMPETITOR_NAMES = {"Blue Heron Distillers", "Crownpoint Beverage"}

# Supplier: (brand, variant, category, size in ml, units per case)
PRODUCTS = {
    "Solano Spirits": [
        ("Solano", "Blanco", Category.SPIRITS, 750, 12),
        ("Solano", "Reposado", Category.SPIRITS, 750, 12),
        ("Solano", "Añejo", Category.SPIRITS, 750, 6),
        ("Solano", "Blanco 1.75 L", Category.SPIRITS, 1750, 6),
        ("Solano", "Paloma", Category.RTD, 355, 24),
        ("Cayo Luna", "White Rum", Category.SPIRITS, 750, 12),
        ("Cayo Luna", "Spiced Rum", Category.SPIRITS, 750, 12),
    ],
    "Old Anvil Distilling": [
        ("Old Anvil", "Bourbon", Category.SPIRITS, 750, 12),
        ("Old Anvil", "Rye", Category.SPIRITS, 750, 12),
        ("Old Anvil", "Single Barrel", Category.SPIRITS, 750, 6),
        ("Old Anvil", "Bourbon 1.75 L", Category.SPIRITS, 1750, 6),
        ("Old Anvil", "Highball", Category.RTD, 355, 24),
    ],
    "Norrland Spirits": [
        ("Norrland", "Vodka", Category.SPIRITS, 750, 12),
        ("Norrland", "Citrus", Category.SPIRITS, 750, 12),
        ("Norrland", "Vodka 1.75 L", Category.SPIRITS, 1750, 6),
        ("Norrland", "Dry Gin", Category.SPIRITS, 750, 12),
    ],
    "Larkfield Cellars": [
        ("Larkfield", "Cabernet Sauvignon", Category.WINE, 750, 12),
        ("Larkfield", "Chardonnay", Category.WINE, 750, 12),
        ("Larkfield", "Rosé", Category.WINE, 750, 12),
    ],
    "Tallgrass Ridge Brewing": [
        ("Ridgeback", "Pilsner", Category.BEER, 355, 24),
        ("Ridgeback", "Hazy IPA", Category.BEER, 473, 24),
        ("Ridgeback", "Zero", Category.NON_ALC, 355, 24),
    ],
    "Blue Heron Distillers": [
        ("Blue Heron", "Vodka", Category.SPIRITS, 750, 12),
        ("Blue Heron", "Gin", Category.SPIRITS, 750, 12),
        ("Red Mesa", "Tequila", Category.SPIRITS, 750, 12),
        ("Red Mesa", "Margarita", Category.RTD, 355, 24),
    ],
    "Crownpoint Beverage": [
        ("Kingsgate", "Bourbon", Category.SPIRITS, 750, 12),
        ("Kingsgate", "Rye", Category.SPIRITS, 750, 12),
        ("Villa Corvo", "Pinot Grigio", Category.WINE, 750, 12),
        ("Northpass", "Lager", Category.BEER, 355, 24),
    ],
}


def seed_catalog(demo: Demo) -> None:
    org_id = demo.org.id
    demo.distributors = {name: Distributor(org_id=org_id, name=name) for name in DISTRIBUTOR_NAMES}
    demo.suppliers = {
        name: Supplier(org_id=org_id, name=name, is_competitor=name in COMPETITOR_NAMES)
        for name in PRODUCTS
    }
    demo.save([*demo.distributors.values(), *demo.suppliers.values()])
    for supplier_name, products in PRODUCTS.items():
        for brand, variant, category, size_ml, units_per_case in products:
            demo.products.append(
                Product(
                    org_id=org_id,
                    supplier_id=demo.suppliers[supplier_name].id,
                    brand=brand,
                    name=f"{brand} {variant}",
                    category=category,
                    size_ml=size_ml,
                    units_per_case=units_per_case,
                    item_code=str(41010 + 7 * len(demo.products)),
                )
            )
    demo.save(demo.products)
