"""Infrastructure shared by every domain. This package imports no domain."""
