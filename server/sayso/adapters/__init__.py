"""Interfaces to external systems, each with its production implementation."""
