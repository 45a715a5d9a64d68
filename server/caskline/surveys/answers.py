"""Checks a response's answers against the questions of the version that it answers."""

from uuid import UUID

from caskline.core.errors import InvalidInputError
from caskline.surveys.models import QuestionType
from caskline.surveys.schemas import Answer, Question

MAX_TEXT_LENGTH = 2000
MAX_NUMBER = 1e10


def validate_answers(
    questions: list[Question], answers: dict[str, Answer], *, is_draft: bool
) -> dict[str, Answer]:
    """Return `answers` without blank ones, or raise an error that names each bad question."""
    given_answers = {key: answer for key, answer in answers.items() if answer not in ("", [])}
    errors = dict.fromkeys(given_answers.keys() - {each.id for each in questions}, "unknown")
    for question in questions:
        if question.id not in given_answers:
            if question.required and not is_draft:
                errors[question.id] = "missing"
        elif not _is_valid_answer(question, given_answers[question.id]):
            errors[question.id] = "invalid"
    if errors:
        raise InvalidInputError(
            f"{len(errors)} answers are missing or invalid",
            code="required_answer_missing" if "missing" in errors.values() else None,
            fields={f"answers.{question_id}": code for question_id, code in errors.items()},
        )
    return given_answers


def list_photo_ids(questions: list[Question], valid_answers: dict[str, Answer]) -> list[UUID]:
    return [
        UUID(str(valid_answers[question.id]))
        for question in questions
        if question.type is QuestionType.PHOTO and question.id in valid_answers
    ]


def _is_valid_answer(question: Question, answer: Answer) -> bool:
    match question.type, answer:
        case QuestionType.SINGLE_CHOICE, str(option):
            return option in question.options
        case QuestionType.MULTI_CHOICE, list(options):
            return len(set(options)) == len(options) and set(options) <= set(question.options)
        case QuestionType.NUMBER, float(number):
            return abs(number) < MAX_NUMBER
        case QuestionType.TEXT, str(text):
            return len(text) <= MAX_TEXT_LENGTH
        case QuestionType.PHOTO, str(photo_id):
            return _is_canonical_uuid(photo_id)
    return False


def _is_canonical_uuid(text: str) -> bool:
    try:
        return str(UUID(text)) == text
    except ValueError:
        return False
