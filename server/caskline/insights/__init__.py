"""Next best actions."""
