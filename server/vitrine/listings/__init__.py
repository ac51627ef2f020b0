"""Copies offered for sale."""
