from caskline.core.collection import Collection
from caskline.saved_filters.models import SavedFilter
from caskline.saved_filters.schemas import SavedFilterRead

collections = [
    Collection(SavedFilter, SavedFilterRead, lambda scope: SavedFilter.user_id == scope.user_id)
]
