"""Training of the recognition models. The server never imports this package."""
