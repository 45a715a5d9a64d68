"""Finds candidate insights and stores the best of them. Only the worker loads it."""
