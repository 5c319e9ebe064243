"""The Gremio server."""
