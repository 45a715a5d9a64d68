"""Date ranges: a report's period, the periods it is compared with, and its trend's buckets."""

from dataclasses import dataclass
from datetime import date, timedelta

from caskline.dashboards.records import Days, Mask, Values, convert_to_day
from caskline.dashboards.schemas import Interval

MAX_DAILY_TREND_DAYS = 14
MAX_WEEKLY_TREND_DAYS = 120
ONE_DAY = timedelta(days=1)


def subtract_year(value: date) -> date:
    """Return the same date a year earlier; 29 February becomes the 28th."""
    day = 28 if (value.month, value.day) == (2, 29) else value.day
    return value.replace(year=value.year - 1, day=day)


@dataclass(frozen=True)
class Period:
    """Inclusive dates. A period whose `end` is before its `start` is empty."""

    start: date
    end: date

    @property
    def day_count(self) -> int:
        return max((self.end - self.start).days + 1, 0)

    def cut_at(self, last_date: date) -> "Period":
        return Period(self.start, min(self.end, last_date))

    def get_previous(self) -> "Period":
        """Return the period of equal length that ends the day before this one starts."""
        return Period(self.start - timedelta(days=self.day_count), self.start - ONE_DAY)

    def get_last_year(self) -> "Period":
        if self.day_count == 0:
            return self
        return Period(subtract_year(self.start), subtract_year(self.end))

    def match_days(self, days: Days) -> Mask:
        return (days >= convert_to_day(self.start)) & (days <= convert_to_day(self.end))

    def sum_days(self, values_by_day: Values) -> float:
        return float(values_by_day[convert_to_day(self.start) :][: self.day_count].sum())

    def choose_interval(self) -> Interval:
        if self.day_count <= MAX_DAILY_TREND_DAYS:
            return Interval.DAY
        return Interval.WEEK if self.day_count <= MAX_WEEKLY_TREND_DAYS else Interval.MONTH

    def split(self, interval: Interval) -> list["Period"]:
        """Split at each day, Monday or first of a month. The outer buckets may be partial."""
        buckets = []
        start = self.start
        while start <= self.end:
            next_start = find_next_start(start, interval)
            buckets.append(Period(start, min(next_start - ONE_DAY, self.end)))
            start = next_start
        return buckets


def find_next_start(value: date, interval: Interval) -> date:
    match interval:
        case Interval.DAY:
            return value + ONE_DAY
        case Interval.WEEK:
            return value + timedelta(days=7 - value.weekday())
        case Interval.MONTH:
            return (value.replace(day=1) + timedelta(days=31)).replace(day=1)


def list_last_year_buckets(buckets: list[Period]) -> list[Period]:
    """Return adjacent buckets a year earlier, so that last year's 29 February is in one of them."""
    if not buckets:
        return []
    starts = [subtract_year(bucket.start) for bucket in buckets]
    ends = [start - ONE_DAY for start in starts[1:]] + [subtract_year(buckets[-1].end)]
    return [Period(start, end) for start, end in zip(starts, ends, strict=True)]
