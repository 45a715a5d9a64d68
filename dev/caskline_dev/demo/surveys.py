"""Two surveys, answered during the demo's visits and calls."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from caskline.core.models import JsonObject
from caskline.surveys.models import (
    QuestionType,
    ResponseStatus,
    Survey,
    SurveyResponse,
    SurveyVersion,
)
from caskline.surveys.schemas import Answer
from caskline_dev.demo.context import Demo
from caskline_dev.demo.evidence_art import add_evidence_photo, store_display_photos
from caskline_dev.demo.interactions import Interaction, list_interactions

HISTORY = timedelta(days=75)
RESPONSE_RATE = 0.6
OPTIONAL_ANSWER_RATE = 0.45
SHELF_POSITIONS = ["Eye level", "Top shelf", "Bottom shelf", "Not stocked"]
RIVAL_BRANDS = ["Red Mesa", "Blue Heron", "Kingsgate", "Villa Corvo"]
TRENDS = ["Canned cocktails", "Non-alcoholic", "Premium tequila", "Local whiskey", "Rosé"]
SUPPORT_OPTIONS = ["Tastings", "Displays", "Staff training", "Better pricing"]
BUYER_COMMENTS = [
    "Red Mesa is two dollars cheaper until the end of the month.",
    "Would take a second facing if we fund a Saturday tasting.",
    "Reposado sells through faster than Blanco here.",
    "Asked for new shelf talkers; the old ones have last year's price.",
    "Customers keep asking for the 1.75 L.",
    "Happy with deliveries since the route changed.",
]


@dataclass(frozen=True)
class QuestionPlan:
    type: QuestionType
    text: str
    draw_answer: Callable[[Interaction], Answer]
    options: list[str] | None = None
    required: bool = False

    def build_question(self) -> JsonObject:
        return {
            "id": str(uuid4()),
            "type": self.type,
            "text": self.text,
            "options": self.options or [],
            "required": self.required,
        }


def plan_single_choice(demo: Demo, text: str, options: list[str]) -> QuestionPlan:
    def draw_option(_interaction: Interaction) -> Answer:
        return demo.random.choices(options, weights=[9, 5, 3, 1])[0]

    return QuestionPlan(QuestionType.SINGLE_CHOICE, text, draw_option, options, required=True)


def plan_multi_choice(demo: Demo, text: str, options: list[str]) -> QuestionPlan:
    def draw_options(_interaction: Interaction) -> Answer:
        chosen = [each for rank, each in enumerate(options, 1) if demo.random.random() < 0.7 / rank]
        return chosen or options[-1:]

    return QuestionPlan(QuestionType.MULTI_CHOICE, text, draw_options, options)


def plan_price_check(demo: Demo) -> list[QuestionPlan]:
    photos = store_display_photos(demo, "Solano", "#0F6B5C")
    return [
        QuestionPlan(
            QuestionType.NUMBER,
            "What is the price of Solano Blanco 750 ml?",
            lambda _interaction: round(round(demo.random.gauss(29, 2)) + 0.99, 2),
            required=True,
        ),
        plan_multi_choice(demo, "Which rival brands are on promotion?", RIVAL_BRANDS),
        plan_single_choice(demo, "Where is Solano Blanco on the shelf?", SHELF_POSITIONS),
        QuestionPlan(
            QuestionType.PHOTO,
            "Photograph the Solano display",
            lambda interaction: str(add_evidence_photo(demo, interaction, photos)),
        ),
        QuestionPlan(
            QuestionType.TEXT,
            "What did the buyer say?",
            lambda _interaction: demo.random.choice(BUYER_COMMENTS),
        ),
    ]


def is_optional_answered(demo: Demo, plan: QuestionPlan, interaction: Interaction) -> bool:
    is_photo_on_call = plan.type is QuestionType.PHOTO and interaction.call_id is not None
    return not is_photo_on_call and demo.random.random() < OPTIONAL_ANSWER_RATE


def seed_survey(
    demo: Demo, title: str, plans: list[QuestionPlan], repeat_interval_days: int | None = None
) -> None:
    questions = [plan.build_question() for plan in plans]
    survey = Survey(
        org_id=demo.org.id,
        title=title,
        questions=questions,
        repeat_interval_days=repeat_interval_days,
        versions=[SurveyVersion(org_id=demo.org.id, version=1, questions=questions)],
    )
    demo.save([survey])
    interval = timedelta(days=repeat_interval_days) if repeat_interval_days else HISTORY
    due_times = {account.id: demo.now - HISTORY for account in demo.accounts}
    for interaction in list_interactions(demo, []):
        if (
            interaction.started_at < due_times[interaction.account_id]
            or demo.random.random() > RESPONSE_RATE
        ):
            continue
        due_times[interaction.account_id] = interaction.started_at + interval
        response = SurveyResponse(
            org_id=demo.org.id,
            survey_id=survey.id,
            survey_version=1,
            account_id=interaction.account_id,
            user_id=interaction.user_id,
            visit_id=interaction.visit_id,
            call_id=interaction.call_id,
            status=ResponseStatus.SUBMITTED,
            submitted_at=interaction.started_at + timedelta(minutes=9),
            answers={
                question["id"]: plan.draw_answer(interaction)
                for plan, question in zip(plans, questions, strict=True)
                if plan.required or is_optional_answered(demo, plan, interaction)
            },
        )
        demo.session.add(response)


def seed_surveys(demo: Demo) -> None:
    seed_survey(demo, "Monthly price check", plan_price_check(demo), repeat_interval_days=30)
    buyer_questions = [
        plan_single_choice(demo, "Which support would help this buyer most?", SUPPORT_OPTIONS),
        plan_multi_choice(demo, "What are customers asking for?", TRENDS),
    ]
    seed_survey(demo, "Spring buyer interview", buyer_questions)
