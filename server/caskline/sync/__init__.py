"""The change feed that keeps on-device replicas current."""
