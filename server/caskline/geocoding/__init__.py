"""Coordinates for a typed address, from loaded address points and a built-in gazetteer."""
