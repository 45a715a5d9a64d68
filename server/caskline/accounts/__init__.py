"""Outlets and their contacts."""
