"""The `caskline` command with development settings: `python -m caskline_dev.cli`."""

from caskline.cli import app
from caskline_dev.environment import apply_dev_defaults

if __name__ == "__main__":
    apply_dev_defaults()
    app(prog_name="caskline")
