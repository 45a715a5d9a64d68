"""Finds and names the facings in a shelf photo. Uses no database."""
