"""Orgs, their settings and their markets."""
