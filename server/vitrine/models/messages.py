"""Threads between a buyer and a seller, and their messages."""
