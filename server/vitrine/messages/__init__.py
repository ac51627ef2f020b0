"""Threads between buyers and sellers."""
