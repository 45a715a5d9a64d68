"""Two years of sales with seasons, growth, returns, late reorders and changed placements."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from random import Random
from uuid import UUID

from caskline.accounts.models import Account, Channel, Tier
from caskline.catalog.models import Category, Product
from caskline.core.database import get_driver_connection
from caskline_dev.demo.context import Demo

HISTORY_DAYS = 760
# Distributors report a few days behind.
REPORTING_DELAY_DAYS = 3
# The first accounts are the featured ones, which always keep buying.
STEADY_ACCOUNT_COUNT = 6
LAUNCH_AGE_DAYS = {"Solano Paloma": 290, "Old Anvil Highball": 170, "Ridgeback Zero": 80}

ORDER_INTERVAL_DAYS = {Tier.A: [7], Tier.B: [7, 14, 14], Tier.C: [14, 21, 28]}
ASSORTMENT_BREADTH = {Tier.A: 1.0, Tier.B: 0.75, Tier.C: 0.5}
MEAN_PACKS_PER_LINE = {Tier.A: 2.4, Tier.B: 1.5, Tier.C: 1.0}
# January to December.
HOLIDAY_SEASON = [0.75, 0.85, 0.95, 0.95, 1.05, 1.05, 1.0, 0.95, 0.95, 1.1, 1.25, 1.5]
SUMMER_SEASON = [0.65, 0.7, 0.85, 1.0, 1.25, 1.4, 1.45, 1.3, 1.05, 0.9, 0.8, 0.9]
YEARLY_GROWTH = {"Solano": 0.22, "Old Anvil": 0.1, "Norrland": -0.08, "Larkfield": -0.04}
CENTS_PER_LITRE = {
    Category.SPIRITS: 2600,
    Category.WINE: 1400,
    Category.RTD: 520,
    Category.BEER: 340,
    Category.NON_ALC: 320,
}
PRICE_FACTORS = {"Reposado": 1.2, "Añejo": 1.7, "Single Barrel": 1.9, "Vodka": 0.7, "1.75 L": 0.75}
# Each account favors one group of brands, which gives the recommender similar accounts to find.
BRAND_GROUPS = [
    {"Solano", "Cayo Luna"},
    {"Old Anvil", "Ridgeback"},
    {"Norrland", "Larkfield"},
    {"Solano", "Old Anvil", "Norrland"},
]

COPY_LINES = """
    COPY depletions (
        org_id, distributor_id, line_key, account_id, product_id, date, units, amount_cents
    ) FROM STDIN
"""


@dataclass(frozen=True)
class Placement:
    """A product that an account buys with every `order_step`-th order between two ages in days."""

    product: Product
    first_age: int
    last_age: int
    order_step: int
    mean_packs: float


def get_unit_price_cents(product: Product) -> int:
    price = CENTS_PER_LITRE[product.category] * product.size_ml / 1000
    for word, factor in PRICE_FACTORS.items():
        if word in product.name:
            price *= factor
    return round(price)


def choose_placements(
    random: Random, account: Account, products: list[Product]
) -> Iterator[Placement]:
    favorite_brands = random.choice(BRAND_GROUPS)
    for product in products:
        affinity = 0.95 if product.brand in favorite_brands else 0.22
        is_unsuitable = account.channel is Channel.ON_PREMISE and product.size_ml > 1000
        if is_unsuitable or random.random() > affinity * ASSORTMENT_BREADTH[account.tier]:
            continue
        launch_age = LAUNCH_AGE_DAYS.get(product.name, HISTORY_DAYS)
        is_adopted_later = product.name in LAUNCH_AGE_DAYS or random.random() < 0.25
        first_age = random.randint(0, launch_age) if is_adopted_later else HISTORY_DAYS
        channel_factor = 0.6 if account.channel is Channel.ON_PREMISE else 1
        yield Placement(
            product=product,
            first_age=first_age,
            # Most placements continue; the others are late or lost.
            last_age=random.randint(15, 330) if random.random() < 0.16 else 0,
            order_step=random.choice([1, 2, 2, 3]),
            mean_packs=MEAN_PACKS_PER_LINE[account.tier]
            * channel_factor
            * random.uniform(0.6, 1.4),
        )


def list_order_ages(random: Random, account: Account, end_date: date, can_lapse: bool) -> list[int]:
    interval = random.choice(ORDER_INTERVAL_DAYS[account.tier])
    lapse_chance = {Tier.A: 0.04, Tier.B: 0.1, Tier.C: 0.2}[account.tier]
    has_lapsed = can_lapse and random.random() < lapse_chance
    last_age = round(random.triangular(25, 420, 25)) if has_lapsed else 0
    delivery_weekday = random.randrange(5)
    latest_age = (end_date.weekday() - delivery_weekday) % 7 + 7 * random.randrange(interval // 7)
    ages = range(latest_age, HISTORY_DAYS, interval)
    return [age for age in ages if age >= last_age and random.random() > 0.04]


def choose_units(random: Random, placement: Placement, order_date: date, age: int) -> int:
    product = placement.product
    is_summer_drink = product.category not in (Category.SPIRITS, Category.WINE)
    season = (SUMMER_SEASON if is_summer_drink else HOLIDAY_SEASON)[order_date.month - 1]
    growth = (1 + YEARLY_GROWTH.get(product.brand, 0.05)) ** (-age / 365)
    packs = placement.mean_packs * season * growth * random.lognormvariate(0, 0.25)
    half_pack = product.units_per_case // 2
    return max(1, round(packs * 2)) * half_pack


def generate_lines(
    demo: Demo, account: Account, products: list[Product], can_lapse: bool
) -> Iterator[tuple[UUID, Product, date, int]]:
    """Yield the distributor, product, date and units of each of the account's lines."""
    random = demo.random
    end_date = demo.today - timedelta(days=REPORTING_DELAY_DAYS)
    order_ages = list_order_ages(random, account, end_date, can_lapse)
    for placement in choose_placements(random, account, products):
        product = placement.product
        distributor_id = account.distributor_ids[0 if product.category is Category.SPIRITS else -1]
        for age in order_ages[random.randrange(placement.order_step) :: placement.order_step]:
            if not placement.last_age <= age <= placement.first_age:
                continue
            order_date = end_date - timedelta(days=age)
            yield (
                distributor_id,
                product,
                order_date,
                choose_units(random, placement, order_date, age),
            )
            if random.random() < 0.005:
                yield distributor_id, product, order_date, -random.randint(1, 2)


def seed_sales(demo: Demo) -> None:
    own_supplier_ids = {each.id for each in demo.suppliers.values() if not each.is_competitor}
    products = [product for product in demo.products if product.supplier_id in own_supplier_ids]
    prices = {product.id: get_unit_price_cents(product) for product in products}
    rows = [
        (
            demo.org.id,
            distributor_id,
            UUID(int=demo.random.getrandbits(128)),
            account.id,
            product.id,
            order_date,
            units,
            units * prices[product.id],
        )
        for index, account in enumerate(demo.accounts)
        for distributor_id, product, order_date, units in generate_lines(
            demo, account, products, can_lapse=index >= STEADY_ACCOUNT_COUNT
        )
    ]
    connection = get_driver_connection(demo.session)
    with connection.cursor() as cursor, cursor.copy(COPY_LINES) as copy:
        for row in rows:
            copy.write_row(row)
