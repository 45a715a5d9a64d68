"""Health checks and the nightly run."""
