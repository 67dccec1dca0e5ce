"""Invites, connections, sends, the inbox and push delivery."""
