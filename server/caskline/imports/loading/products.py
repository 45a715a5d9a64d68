"""Matching, creation and update of products and their suppliers."""

from collections import defaultdict
from uuid import UUID, uuid4

from rapidfuzz import fuzz
from sqlalchemy.orm import Session

from caskline.catalog.models import Category, Product, Supplier
from caskline.imports.choices import ChoiceResolver
from caskline.imports.loading.records import ProductState, RecordSet, SupplierState, normalize_code
from caskline.imports.parsing.products import ProductValues
from caskline.imports.schemas import ChoiceField, ImportDefaults
from caskline.spreadsheets.text import fold_text

UNKNOWN_SUPPLIER_NAME = "Unknown supplier"


class ProductLoader:
    def __init__(
        self, session: Session, org_id: UUID, defaults: ImportDefaults, choices: ChoiceResolver
    ) -> None:
        self.records = RecordSet(session, org_id, Product, ProductState)
        self.suppliers = RecordSet(session, org_id, Supplier, SupplierState)
        self._defaults = defaults
        self._choices = choices
        self._supplier_by_name = {fold_text(s.name): s for s in self.suppliers.by_id.values()}
        self._by_code: defaultdict[str, list[ProductState]] = defaultdict(list)
        self._by_name: defaultdict[str, list[ProductState]] = defaultdict(list)
        for product in self.records.by_id.values():
            self._by_name[fold_text(product.name)].append(product)
            if product.item_code:
                self._by_code[normalize_code(product.item_code)].append(product)

    def find_by_code(self, values: ProductValues) -> ProductState | None:
        """Match a product that existed before this import."""
        candidates = (
            self._by_code.get(normalize_code(values.item_code), []) if values.item_code else []
        )
        return max(
            candidates,
            key=lambda p: (p.item_code == values.item_code, measure_similarity(p, values)),
            default=None,
        )

    def list_name_matches(self, values: ProductValues) -> list[ProductState]:
        """Return the products with this name that the row's size and pack do not contradict."""
        return [
            product
            for product in self._by_name.get(fold_text(values.name or ""), [])
            if values.size_ml in (None, product.size_ml)
            and values.units_per_case in (None, product.units_per_case)
        ]

    def create(self, values: ProductValues) -> ProductState:
        name = values.name or f"#{values.item_code}"
        category = self._choices.resolve(ChoiceField.CATEGORY, values.category)
        supplier_id = self._load_supplier(values.supplier) if values.supplier else None
        product = ProductState(
            id=uuid4(),
            supplier_id=supplier_id
            or self._defaults.supplier_id
            or self._load_supplier(UNKNOWN_SUPPLIER_NAME),
            brand=values.brand or name,
            name=name,
            category=Category(category or self._defaults.category),
            size_ml=values.size_ml or self._defaults.size_ml,
            units_per_case=values.units_per_case or self._defaults.units_per_case,
            item_code=values.item_code,
        )
        self._by_name[fold_text(name)].append(product)
        return self.records.add(product)

    def update(self, product: ProductState, values: ProductValues) -> None:
        """Change only the fields for which the row has a value."""
        self.records.track(product)
        category = self._choices.resolve(ChoiceField.CATEGORY, values.category)
        product.name = values.name or product.name
        product.brand = values.brand or product.brand
        product.category = Category(category or product.category)
        product.size_ml = values.size_ml or product.size_ml
        product.units_per_case = values.units_per_case or product.units_per_case
        product.item_code = product.item_code or values.item_code
        if values.supplier:
            product.supplier_id = self._load_supplier(values.supplier)

    def track(self, product: ProductState) -> None:
        """Record that this import supplied the product and its supplier."""
        self.records.track(product)
        self.suppliers.track(self.suppliers.by_id[product.supplier_id])

    def _load_supplier(self, name: str) -> UUID:
        key = fold_text(name)
        if key not in self._supplier_by_name:
            self._supplier_by_name[key] = self.suppliers.add(SupplierState(uuid4(), name))
        return self.suppliers.track(self._supplier_by_name[key]).id


def measure_similarity(product: ProductState, values: ProductValues) -> float:
    """Return 0 to 100 for the row's name against the product's brand and name."""
    stored_name = fold_text(f"{product.brand} {product.name}")
    return fuzz.token_set_ratio(stored_name, fold_text(values.name or ""))
