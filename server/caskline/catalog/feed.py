from caskline.catalog.models import Distributor, Product, Supplier
from caskline.catalog.schemas import DistributorRead, ProductRead, SupplierRead
from caskline.core.collection import Collection

collections = [
    Collection(Supplier, SupplierRead),
    Collection(Distributor, DistributorRead),
    Collection(Product, ProductRead),
]
