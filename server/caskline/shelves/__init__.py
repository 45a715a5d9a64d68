"""Shelf photos, their detections and share of shelf."""
