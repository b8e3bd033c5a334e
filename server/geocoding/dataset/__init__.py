"""Builds the files in `geocoding/data/`. Only `manage.py build_places` uses this package."""
