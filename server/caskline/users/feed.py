from caskline.core.collection import Collection
from caskline.users.models import User
from caskline.users.schemas import UserRead

collections = [Collection(User, UserRead)]
