import json
from collections import Counter
from pathlib import Path

import pytest
from typer.testing import CliRunner

from caskline.cli import app
from caskline_dev.demo.shelf_layouts import PACKAGING, SOLANO, render_layout
from caskline_dev.demo.shelf_renders import render_pack_shot
from tests.support.shelves import LAYOUT


@pytest.fixture
def arguments(tmp_path: Path) -> list[str]:
    render_pack_shot(PACKAGING[SOLANO]).save(tmp_path / "solano.jpg")
    facings = [{"brand": "Solano", "box": [0.3, 0.045, 0.39, 0.91]}]
    labels = {"images": [{"file": "solano.jpg", "facings": facings}]}
    (tmp_path / "labels.json").write_text(json.dumps(labels))
    render_layout(LAYOUT).save(tmp_path / "shelf.jpg")
    return ["recognize-photos", "--references", str(tmp_path), str(tmp_path / "shelf.jpg")]


def test_prints_one_entry_per_facing(arguments: list[str]) -> None:
    (image,) = json.loads(CliRunner().invoke(app, arguments).stdout)["images"]

    assert Counter(facing["brand"] for facing in image["facings"]) == {"Solano": 4, None: 17}


@pytest.mark.parametrize("file_name", ["shelf.jpg", "labels.json"])
def test_unreadable_file_is_a_usage_error(
    arguments: list[str], tmp_path: Path, file_name: str
) -> None:
    (tmp_path / file_name).write_text("corrupt")

    assert CliRunner().invoke(app, arguments).exit_code == 2
