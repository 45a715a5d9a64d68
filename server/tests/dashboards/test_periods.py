from datetime import date

from hypothesis import given
from hypothesis import strategies as st

from caskline.dashboards.periods import Period, list_last_year_buckets
from caskline.dashboards.schemas import Interval

dates = st.dates(date(2023, 1, 1), date(2025, 12, 31))
periods = st.tuples(dates, dates).map(lambda pair: Period(*sorted(pair)))


def test_last_year_of_a_leap_day_is_28_february() -> None:
    period = Period(date(2024, 2, 1), date(2024, 2, 29))

    assert period.get_last_year() == Period(date(2023, 2, 1), date(2023, 2, 28))


@given(periods, st.sampled_from(Interval))
def test_buckets_cover_every_day_once(period: Period, interval: Interval) -> None:
    assert sum(bucket.day_count for bucket in period.split(interval)) == period.day_count


@given(periods, st.sampled_from(Interval))
def test_last_year_buckets_cover_every_day_of_last_year_once(
    period: Period, interval: Interval
) -> None:
    buckets = list_last_year_buckets(period.split(interval))

    assert sum(bucket.day_count for bucket in buckets) == period.get_last_year().day_count


@given(periods)
def test_weeks_start_on_monday(period: Period) -> None:
    assert all(week.start.isoweekday() == 1 for week in period.split(Interval.WEEK)[1:])
