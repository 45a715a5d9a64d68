"""Lapse and placement models. They take data frames and never touch the database."""
