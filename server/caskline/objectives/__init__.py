"""Objectives and their execution at accounts."""
