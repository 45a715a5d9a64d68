"""Imports of accounts, products and sales from files."""
