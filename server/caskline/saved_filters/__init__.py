"""Users' named account and dashboard filters."""
