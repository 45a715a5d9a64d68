"""Sign-in, sessions, passwords and e-mailed links."""
