"""Scan jobs and the reference images of box recognition."""
