"""Barcode scans and box recognition."""
