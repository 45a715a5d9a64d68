"""Matching of parsed rows against the org's records, their bulk write, and its undo."""
