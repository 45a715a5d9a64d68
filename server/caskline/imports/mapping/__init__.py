"""Suggestion of the field that each column of a file holds."""
