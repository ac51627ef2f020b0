"""Consoles, games, barcodes and search."""
