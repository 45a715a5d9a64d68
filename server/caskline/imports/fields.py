"""The fields that each kind of import can fill."""

from enum import StrEnum


class ImportKind(StrEnum):
    ACCOUNTS = "accounts"
    PRODUCTS = "products"
    SALES = "sales"


class ImportField(StrEnum):
    NAME = "name"
    LEGAL_NAME = "legalName"
    EXTERNAL_ID = "externalId"
    LICENSE_NUMBER = "licenseNumber"
    ADDRESS = "address"
    STREET_NUMBER = "streetNumber"
    STREET_DIRECTION = "streetDirection"
    STREET_TYPE = "streetType"
    ADDRESS_LINE_2 = "addressLine2"
    ADDRESS_LINE_3 = "addressLine3"
    CITY = "city"
    REGION = "region"
    POSTAL_CODE = "postalCode"
    COUNTRY = "country"
    LAT = "lat"
    LNG = "lng"
    LOCATION = "location"
    CHANNEL = "channel"
    TIER = "tier"
    MARKET = "market"
    DISTRIBUTOR = "distributor"
    OWNER = "owner"
    CONTACT_NAME = "contactName"
    CONTACT_TITLE = "contactTitle"
    PHONE = "phone"
    EMAIL = "email"
    ITEM_CODE = "itemCode"
    PRODUCT_NAME = "productName"
    BRAND = "brand"
    SUPPLIER = "supplier"
    CATEGORY = "category"
    SIZE = "sizeMl"
    UNITS_PER_CASE = "unitsPerCase"
    DATE = "date"
    LINE_ID = "lineId"
    INVOICE_NUMBER = "invoiceNumber"
    ACCOUNT_EXTERNAL_ID = "accountExternalId"
    ACCOUNT_NAME = "accountName"
    UNIT_COUNT = "unitCount"
    CASE_COUNT = "caseCount"
    AMOUNT = "amount"
    UNIT_PRICE = "unitPrice"


ColumnMapping = dict[ImportField, int]
"""The 0-based column index of each mapped field."""

ADDRESS_FIELDS = (
    ImportField.ADDRESS,
    ImportField.STREET_NUMBER,
    ImportField.STREET_DIRECTION,
    ImportField.STREET_TYPE,
    ImportField.ADDRESS_LINE_2,
    ImportField.ADDRESS_LINE_3,
    ImportField.CITY,
    ImportField.REGION,
    ImportField.POSTAL_CODE,
    ImportField.COUNTRY,
    ImportField.LAT,
    ImportField.LNG,
    ImportField.LOCATION,
)
_PRODUCT_FIELDS = (
    ImportField.ITEM_CODE,
    ImportField.PRODUCT_NAME,
    ImportField.BRAND,
    ImportField.SUPPLIER,
    ImportField.CATEGORY,
    ImportField.SIZE,
    ImportField.UNITS_PER_CASE,
)
_ACCOUNT_CHOICE_FIELDS = (
    ImportField.CHANNEL,
    ImportField.TIER,
    ImportField.MARKET,
    ImportField.DISTRIBUTOR,
)

FIELDS_BY_KIND: dict[ImportKind, tuple[ImportField, ...]] = {
    ImportKind.ACCOUNTS: (
        ImportField.NAME,
        ImportField.LEGAL_NAME,
        ImportField.EXTERNAL_ID,
        ImportField.LICENSE_NUMBER,
        *ADDRESS_FIELDS,
        *_ACCOUNT_CHOICE_FIELDS,
        ImportField.OWNER,
        ImportField.CONTACT_NAME,
        ImportField.CONTACT_TITLE,
        ImportField.PHONE,
        ImportField.EMAIL,
    ),
    ImportKind.PRODUCTS: _PRODUCT_FIELDS,
    ImportKind.SALES: (
        ImportField.DATE,
        ImportField.UNIT_COUNT,
        ImportField.CASE_COUNT,
        ImportField.AMOUNT,
        ImportField.UNIT_PRICE,
        ImportField.LINE_ID,
        ImportField.INVOICE_NUMBER,
        ImportField.ACCOUNT_EXTERNAL_ID,
        ImportField.ACCOUNT_NAME,
        *_PRODUCT_FIELDS,
        *ADDRESS_FIELDS,
        *_ACCOUNT_CHOICE_FIELDS,
    ),
}

REQUIRED_FIELD_GROUPS: dict[ImportKind, tuple[tuple[ImportField, ...], ...]] = {
    ImportKind.ACCOUNTS: ((ImportField.NAME, ImportField.LEGAL_NAME),),
    ImportKind.PRODUCTS: ((ImportField.PRODUCT_NAME,),),
    ImportKind.SALES: (
        (ImportField.DATE,),
        (ImportField.ACCOUNT_EXTERNAL_ID, ImportField.ACCOUNT_NAME),
        (ImportField.ITEM_CODE, ImportField.PRODUCT_NAME),
        (ImportField.UNIT_COUNT, ImportField.CASE_COUNT),
    ),
}
"""One field of each group must be mapped."""


def list_missing_fields(kind: ImportKind, mapping: ColumnMapping) -> list[ImportField]:
    """Return the first field of each required group that has no mapped field."""
    return [
        group[0]
        for group in REQUIRED_FIELD_GROUPS[kind]
        if not any(field in mapping for field in group)
    ]
