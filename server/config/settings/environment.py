"""Reads the process environment and `server/.env`, and builds the settings that depend on them."""

from pathlib import Path
from typing import Any

import environ

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]

env = environ.Env()
environ.Env.read_env(SERVER_DIRECTORY / ".env")


def build_database_settings(database_url: str) -> dict[str, Any]:
    database = env.db_url_config(database_url, engine="django.contrib.gis.db.backends.postgis")
    # JIT compilation and parallel workers take longer to start than an indexed read takes to run.
    planner_options = "-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1"
    database["OPTIONS"] = {"options": planner_options, **database.get("OPTIONS", {})}
    return database


def build_redis_channel_layer(redis_url: str) -> dict[str, Any]:
    return {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [redis_url]},
    }
