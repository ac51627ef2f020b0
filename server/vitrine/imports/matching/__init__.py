"""Finds the catalog game that each entry means."""
