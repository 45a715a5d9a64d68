"""Translation of a file's wording for channel, tier, market and so on to the org's own values."""

import re
from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from caskline.accounts.models import Channel, Tier
from caskline.catalog.models import Category, Distributor
from caskline.imports.schemas import ChoiceField, ValueMapping
from caskline.orgs.models import Market
from caskline.spreadsheets.text import fold_text
from caskline.users.models import User

# The first pattern that occurs in the folded value decides, so the explicit wordings come first.
_KEYWORDS: dict[ChoiceField, list[tuple[str, str]]] = {
    ChoiceField.CHANNEL: [
        (Channel.OFF_PREMISE, r"off( ?(premises?|trade|sale|licen[cs]e)|$)|para llevar"),
        (Channel.ON_PREMISE, r"on( ?(premises?|trade|sale)|$)|consumo en (el )?local|horeca"),
        (Channel.OFF_PREMISE, r"packaged?|stores?|grocery|supermarket|convenience|shop|tienda"),
        (Channel.ON_PREMISE, r"bar|pub|brewpub|tavern|restaurante?|cafe|club|hotel|inn|taproom"),
    ],
    ChoiceField.TIER: [
        (Tier.A, r"^((tier|nivel) )?[a1]$"),
        (Tier.B, r"^((tier|nivel) )?[b2]$"),
        (Tier.C, r"^((tier|nivel) )?[c3]$"),
    ],
    ChoiceField.CATEGORY: [
        (Category.NON_ALC, r"non ?alc\w*|alcohol free|sin alcohol|soft drinks?|water|juices?"),
        (Category.RTD, r"rtds?|ready to drink|cocktails?|seltzers?|coolers?|listos? para beber"),
        (
            Category.SPIRITS,
            r"spirits?|whisk(e?y|ies)|bourbon|scotch|vodkas?|gins?|rums?|tequila|mezcal|cognac"
            r"|brand(y|ies)|liqueurs?|liquor|cordials?|schnapps|triple sec|licor(es)?|destilados?",
        ),
        (Category.WINE, r"wines?|champagne|prosecco|cava|vermouth|sake|vinos?"),
        (Category.BEER, r"beers?|ales?|lagers?|ipa|stouts?|ciders?|cervezas?"),
    ],
}


class ChoiceResolver:
    """Resolves a value by the user's value mappings, else by name or keyword."""

    def __init__(
        self, session: Session, org_id: UUID, value_mappings: Sequence[ValueMapping] = ()
    ) -> None:
        markets = session.execute(select(Market.name, Market.id).where(Market.org_id == org_id))
        distributors = session.execute(
            select(Distributor.name, Distributor.id).where(Distributor.org_id == org_id)
        )
        users = session.scalars(select(User).where(User.org_id == org_id)).all()
        self._targets_by_name = {
            ChoiceField.MARKET: {fold_text(name): str(id_) for name, id_ in markets},
            ChoiceField.DISTRIBUTOR: {fold_text(name): str(id_) for name, id_ in distributors},
            ChoiceField.OWNER: {
                fold_text(name): str(user.id) for user in users for name in (user.name, user.email)
            },
        }
        self._mapped_targets = {
            (mapping.field, fold_text(mapping.value)): mapping.target for mapping in value_mappings
        }
        self.resolve = cache(self._resolve)

    def is_valid_target(self, field: ChoiceField, target: str) -> bool:
        if field in _KEYWORDS:
            return any(target == value for value, _ in _KEYWORDS[field])
        return target in self._targets_by_name[field].values()

    def resolve_id(self, field: ChoiceField, value: str | None) -> UUID | None:
        target = self.resolve(field, value)
        return UUID(target) if target else None

    def resolve_distributor_ids(self, value: str | None) -> list[UUID]:
        """Resolve one distributor, or several that are separated by semicolons."""
        names = [value, *value.split(";")] if value else []
        ids = (self.resolve_id(ChoiceField.DISTRIBUTOR, name) for name in names)
        return list(dict.fromkeys(filter(None, ids)))

    def _resolve(self, field: ChoiceField, value: str | None) -> str | None:
        if value is None:
            return None
        name = fold_text(value)
        if (field, name) in self._mapped_targets:
            return self._mapped_targets[field, name]
        if field not in _KEYWORDS:
            return self._targets_by_name[field].get(name)
        keywords = _KEYWORDS[field]
        return next((t for t, pattern in keywords if re.search(rf"\b({pattern})\b", name)), None)
