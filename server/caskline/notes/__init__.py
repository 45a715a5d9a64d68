"""Typed and dictated notes on accounts."""
