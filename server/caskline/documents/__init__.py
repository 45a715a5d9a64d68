"""Pitchbooks, sell sheets and their presentation logs."""
