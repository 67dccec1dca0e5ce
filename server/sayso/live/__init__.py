"""Change hints over WebSocket."""
