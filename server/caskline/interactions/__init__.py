"""What objective executions and survey responses share: each belongs to a visit or a call."""
