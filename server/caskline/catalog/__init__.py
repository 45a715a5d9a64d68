"""Suppliers, distributors and products."""
