"""Renders the map's tile archive from open data."""
