"""Insights from the real generator, some of them already done or dismissed."""

from datetime import timedelta

from sqlalchemy import select, text

from caskline.insights.generation.regeneration import regenerate_market_insights
from caskline.insights.models import Insight, InsightStatus
from caskline.insights.notifications import notify_top_insights
from caskline_dev.demo.context import Demo

RESOLVED_FRACTION = 0.15


def seed_insights(demo: Demo) -> None:
    demo.session.execute(text("ANALYZE"))
    for market in demo.markets.values():
        regenerate_market_insights(demo.session, market)

    insights = select(Insight).where(Insight.org_id == demo.org.id).order_by(Insight.score)
    for insight in demo.session.scalars(insights).all():
        if demo.random.random() < RESOLVED_FRACTION:
            is_done = demo.random.random() < 0.75
            insight.status = InsightStatus.DONE if is_done else InsightStatus.DISMISSED
            insight.resolved_by_user_id = insight.user_id
            insight.resolved_at = demo.now - timedelta(hours=demo.random.randint(2, 72))
            insight.created_at = demo.now - timedelta(days=3)
    demo.session.flush()
    notify_top_insights(demo.session, demo.org.id)
