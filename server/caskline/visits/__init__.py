"""Check-ins and check-outs at accounts."""
