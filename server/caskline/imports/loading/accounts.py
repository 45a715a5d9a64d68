"""Matching, creation and update of accounts."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID, uuid4

from rapidfuzz import fuzz
from sqlalchemy import Text, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from caskline.accounts.models import Account, Channel, LocationPrecision, Tier
from caskline.core.geo import compute_distance_m
from caskline.geocoding.normalization import normalize_name
from caskline.geocoding.parsing import parse_address
from caskline.geocoding.service import Geocoder
from caskline.imports.choices import ChoiceResolver
from caskline.imports.loading.records import AccountState, RecordSet, normalize_code
from caskline.imports.parsing.accounts import MAX_NAME_LENGTH, AccountValues
from caskline.imports.schemas import ChoiceField, ImportDefaults
from caskline.orgs.models import Market
from caskline.spreadsheets.coordinates import Point
from caskline.spreadsheets.text import fold_text

MIN_SIMILARITY = 80


class DuplicateAccountError(Exception):
    """The update would give an account the name and address of another."""


class AccountLoader:
    def __init__(
        self,
        session: Session,
        org_id: UUID,
        defaults: ImportDefaults,
        choices: ChoiceResolver,
        geocoder: Geocoder | None,
    ) -> None:
        """Without a `geocoder`, as in a preview, an address is placed at the market's center."""
        self.records = RecordSet(session, org_id, Account, AccountState)
        self._session = session
        self._defaults = defaults
        self._choices = choices
        self._geocoder = geocoder
        markets = session.scalars(select(Market).where(Market.org_id == org_id)).all()
        self._active_market_ids = [market.id for market in markets if market.active]
        self._centers = {
            market.id: Point(market.center_lat, market.center_lng) for market in markets
        }
        stored_keys = select(Account.duplicate_key, Account.id).where(Account.org_id == org_id)
        self._id_by_key = dict(session.execute(stored_keys).all())
        self._keys: dict[tuple[str, str], UUID] = {}
        self._by_code: defaultdict[str, list[AccountState]] = defaultdict(list)
        self._by_name: defaultdict[str, list[AccountState]] = defaultdict(list)
        self._by_street: dict[tuple[str, str, str, str], AccountState] = {}
        for account in self.records.by_id.values():
            self._index_street(account)
            self._by_name[fold_text(account.name)].append(account)
            if account.external_id:
                self._by_code[normalize_code(account.external_id)].append(account)

    def prefetch_keys(self, rows: Iterable[AccountValues]) -> None:
        """Have the database compute the duplicate keys that `rows` need, in one query."""
        self._fetch_keys(list({(get_display_name(row), row.place.address) for row in rows}))

    def find(
        self, values: AccountValues, distributor_id: UUID | None = None
    ) -> AccountState | None:
        """Match by external id, else by name and address, else by a unique name alone."""
        if account := self._find_by_code(values, distributor_id):
            return account
        name, address = get_display_name(values), values.place.address
        if account_id := self._id_by_key.get(self._get_key(name, address)):
            return self.records.by_id[account_id]
        if street_key := _build_street_key(name, address):
            return self._by_street.get(street_key)
        name_matches = [] if address else self._by_name.get(fold_text(name), [])
        return name_matches[0] if len(name_matches) == 1 else None

    def create(self, values: AccountValues) -> AccountState:
        file_market_id = self._choices.resolve_id(ChoiceField.MARKET, values.market)
        market_id = file_market_id or self._defaults.market_id
        assert market_id is not None, "validate_settings requires a default market"
        distributor_ids = self._choices.resolve_distributor_ids(values.distributor)
        channel = self._choices.resolve(ChoiceField.CHANNEL, values.channel)
        tier = self._choices.resolve(ChoiceField.TIER, values.tier)
        account = AccountState(
            id=uuid4(),
            name=get_display_name(values),
            address=values.place.address,
            lat=self._centers[market_id].lat,
            lng=self._centers[market_id].lng,
            location_precision=LocationPrecision.MARKET,
            channel=Channel(channel or self._defaults.channel),
            tier=Tier(tier or self._defaults.tier),
            market_id=market_id,
            distributor_ids=distributor_ids or list(filter(None, [self._defaults.distributor_id])),
            owner_user_id=self._choices.resolve_id(ChoiceField.OWNER, values.owner),
            external_id=values.external_id,
            license_number=values.license_number,
        )
        self._locate(account, values.place.point)
        if self._defaults.uses_nearest_market and file_market_id is None:
            account.market_id = self._find_nearest_market(account)
        self._id_by_key[self._get_key(account.name, account.address)] = account.id
        self._index_street(account)
        return self.records.add(account)

    def update(self, account: AccountState, values: AccountValues) -> None:
        """Change only the fields for which the row has a value."""
        name = values.name or account.name
        # An address that only omits parts of the stored one, such as its city, changes nothing.
        new_words = set(fold_text(values.place.address).split())
        has_moved = (values.place.has_street or not account.address) and not new_words <= set(
            fold_text(account.address).split()
        )
        address = values.place.address if has_moved else account.address
        if (name, address) != (account.name, account.address):
            key = self._get_key(name, address)
            if self._id_by_key.setdefault(key, account.id) != account.id:
                raise DuplicateAccountError
        self.records.track(account)
        has_new_street = has_moved and _get_street(address) != _get_street(account.address)
        account.name, account.address = name, address
        account.external_id = values.external_id or account.external_id
        account.license_number = values.license_number or account.license_number
        self._update_choices(account, values)
        is_approximate = account.location_precision is not LocationPrecision.EXACT
        if values.place.point or has_new_street or (has_moved and is_approximate):
            self._locate(account, values.place.point)

    def add_distributors(self, account: AccountState, distributor_ids: list[UUID]) -> None:
        self.records.track(account)
        account.distributor_ids = list(dict.fromkeys([*account.distributor_ids, *distributor_ids]))

    def _update_choices(self, account: AccountState, values: AccountValues) -> None:
        choices = self._choices
        channel = choices.resolve(ChoiceField.CHANNEL, values.channel)
        account.channel = Channel(channel or account.channel)
        account.tier = Tier(choices.resolve(ChoiceField.TIER, values.tier) or account.tier)
        account.market_id = (
            choices.resolve_id(ChoiceField.MARKET, values.market) or account.market_id
        )
        owner_id = choices.resolve_id(ChoiceField.OWNER, values.owner)
        account.owner_user_id = owner_id or account.owner_user_id
        self.add_distributors(account, choices.resolve_distributor_ids(values.distributor))

    def _locate(self, account: AccountState, point: Point | None) -> None:
        if point:
            account.lat, account.lng = point
            account.location_precision = LocationPrecision.EXACT
        elif self._geocoder:
            location = self._geocoder.locate(account.address, self._centers[account.market_id])
            account.lat, account.lng, account.location_precision = location

    def _find_nearest_market(self, account: AccountState) -> UUID:
        """Return the current market of `account` unless an active market's center is nearer."""
        return min(
            [account.market_id, *self._active_market_ids],
            key=lambda market_id: compute_distance_m(
                account.lat, account.lng, *self._centers[market_id]
            ),
        )

    def _find_by_code(
        self, values: AccountValues, distributor_id: UUID | None
    ) -> AccountState | None:
        if values.external_id is None:
            return None
        matches = [
            account
            for account in self._by_code.get(normalize_code(values.external_id), [])
            if _is_same_outlet(account, values, distributor_id)
        ]
        matches.sort(
            key=lambda account: (
                account.external_id != values.external_id,
                (account.name, account.address) != (values.name, values.place.address),
            )
        )
        return matches[0] if matches else None

    def _index_street(self, account: AccountState) -> None:
        if street_key := _build_street_key(account.name, account.address):
            self._by_street.setdefault(street_key, account)

    def _get_key(self, name: str, address: str) -> UUID:
        if (name, address) not in self._keys:
            self._fetch_keys([(name, address)])
        return self._keys[name, address]

    def _fetch_keys(self, pairs: list[tuple[str, str]]) -> None:
        names = func.unnest(cast([name for name, _ in pairs], ARRAY(Text)))
        addresses = func.unnest(cast([address for _, address in pairs], ARRAY(Text)))
        keys = self._session.scalars(select(func.build_account_key(names, addresses)))
        self._keys.update(zip(pairs, keys, strict=True))


def get_display_name(values: AccountValues) -> str:
    return (
        values.name
        if values.name and len(values.name) > 1
        else f"#{values.external_id or values.name}"
    )


def add_code_to_name(values: AccountValues) -> AccountValues:
    suffix = f" #{values.external_id}"
    return values._replace(name=get_display_name(values)[: MAX_NAME_LENGTH - len(suffix)] + suffix)


def _build_street_key(name: str, address: str) -> tuple[str, str, str, str] | None:
    """Return a key that is equal for "5 Main St, 50010" and "5 Main Street, Ames, IA 50010"."""
    parsed = parse_address(address)
    if not (parsed.house_number and parsed.street and parsed.postal_code):
        return None
    return fold_text(name), parsed.house_number, parsed.street, parsed.postal_code


def _is_same_outlet(
    account: AccountState, values: AccountValues, distributor_id: UUID | None
) -> bool:
    """Return whether the row agrees with an account of the same code.

    Two sources can use one code for different outlets, so the name or the street must be similar
    when the row has both.
    """
    if values.name and _is_similar(values.name, account.name):
        has_other_street = values.place.has_street and not _has_similar_street(account, values)
        return not has_other_street or _may_share_codes(account, distributor_id)
    if values.place.has_street and account.address:
        return _has_similar_street(account, values)
    return _may_share_codes(account, distributor_id)


def _may_share_codes(account: AccountState, distributor_id: UUID | None) -> bool:
    return (
        not (distributor_id and account.distributor_ids)
        or distributor_id in account.distributor_ids
    )


def _has_similar_street(account: AccountState, values: AccountValues) -> bool:
    return _is_similar(_get_street(account.address), _get_street(values.place.address))


def _get_street(address: str) -> str:
    return normalize_name(address.partition(",")[0])


def _is_similar(first: str, second: str) -> bool:
    return fuzz.token_set_ratio(fold_text(first), fold_text(second)) >= MIN_SIMILARITY
