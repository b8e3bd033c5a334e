from typing import Any

from django.core.management.base import BaseCommand

from geocoding.loading import load_places
from geocoding.models import Place


class Command(BaseCommand):
    help = "Loads the bundled place table, unless the database already holds the same data."

    def handle(self, *args: Any, **options: Any) -> None:
        if load_places():
            self.stdout.write(f"Loaded {Place.objects.count():,} places.")
        else:
            self.stdout.write("The place table is up to date.")
