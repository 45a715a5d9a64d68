"""Logged phone calls and follow-ups."""
