"""The development server: the real API with stand-ins and demo data."""
