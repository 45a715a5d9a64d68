"""Every domain's collections, by table name, in the order that the feed sends them."""

from caskline.core.collection import Collection
from caskline.domains import import_domain_modules

COLLECTIONS: dict[str, Collection] = {
    collection.table_name: collection
    for module in import_domain_modules("feed")
    for collection in module.collections
}
