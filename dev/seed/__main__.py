"""Loads the sample data. Run it from `server/`, with `dev/` on PYTHONPATH."""

import django

django.setup()

from seed.loading import load_seed  # noqa: E402 (Models cannot be imported before the setup.)

load_seed()
