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
    # config.asgi sets a default for web processes. Commands and tasks have no timeout.
    statement_timeout_seconds = env.int("STATEMENT_TIMEOUT_SECONDS", default=0)
    database["OPTIONS"] = {
        "options": f"{planner_options} -c statement_timeout={statement_timeout_seconds}s",
        "pool": {
            "min_size": 1,
            "max_size": env.int("DATABASE_POOL_SIZE", default=10),
            "timeout": 10,
        },
        **database.get("OPTIONS", {}),
    }
    # The pool then replaces the connections that a restart of PostgreSQL has closed.
    database["CONN_HEALTH_CHECKS"] = True
    return database


def build_redis_channel_layer(redis_url: str) -> dict[str, Any]:
    return {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [redis_url]},
    }
