"""Imports the catalogue from a spreadsheet, in four steps: read, parse, compare, write."""
