"""Week plans: planned visits and day notes."""
