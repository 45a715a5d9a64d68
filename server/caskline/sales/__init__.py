"""Distributors' sales to accounts."""
