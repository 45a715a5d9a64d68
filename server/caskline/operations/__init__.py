"""The health check and the nightly run."""
