from caskline.core.collection import Collection
from caskline.notifications.models import Notification
from caskline.notifications.schemas import NotificationRead

collections = [
    Collection(Notification, NotificationRead, lambda scope: Notification.user_id == scope.user_id)
]
