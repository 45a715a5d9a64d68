"""Conversion of a mapped table to typed rows and row-level issues, with no database."""
