"""Caskline server."""
