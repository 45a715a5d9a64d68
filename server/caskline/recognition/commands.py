import json
from pathlib import Path
from typing import Annotated

import typer

commands = typer.Typer()


@commands.command()
def recognize_photos(
    photo_paths: Annotated[
        list[Path], typer.Argument(metavar="PHOTO...", exists=True, dir_okay=False)
    ],
    reference_directory: Annotated[
        Path,
        typer.Option(
            "--references", exists=True, file_okay=False, help="Photos and their labels.json."
        ),
    ],
) -> None:
    """Print the facings in each photo as JSON. Needs no database."""
    from caskline.recognition.labelled_photos import embed_references
    from caskline.recognition.matcher import ReferenceIndex
    from caskline.recognition.pipeline import open_photo, recognize_facings

    try:
        references = ReferenceIndex(*embed_references(reference_directory))
    except (OSError, ValueError) as error:
        raise typer.BadParameter(str(error), param_hint="--references") from error
    images = []
    for path in photo_paths:
        try:
            image = open_photo(path)
        except OSError as error:
            raise typer.BadParameter(str(error), param_hint="PHOTO") from error
        facings = [
            {"brand": facing.brand, "box": facing.box, "confidence": facing.confidence}
            for facing in recognize_facings(image, references)
        ]
        images.append({"file": str(path), "facings": facings})
    typer.echo(json.dumps({"images": images}))
