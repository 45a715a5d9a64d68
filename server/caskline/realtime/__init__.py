"""The WebSocket that relays PostgreSQL notifications to signed-in clients."""
