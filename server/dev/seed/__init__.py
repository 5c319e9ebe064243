"""Fills an empty database with a fictional catalogue and the demo accounts."""
