"""The format of a handle, and the names that a new account starts with."""

import secrets

MAX_HANDLE_LENGTH = 24
HANDLE_PATTERN = rf"^[a-z0-9_]{{3,{MAX_HANDLE_LENGTH}}}$"

_ADJECTIVES = (
    "bold brave breezy bright calm cheerful clever coastal cosy curious daring eager gentle golden "
    "happy hungry jolly keen lively lucky merry nimble quiet roaming sunny swift urban witty"
)
_ANIMALS = (
    "alpaca badger bison crane dolphin falcon finch fox gecko heron ibex koala lemur llama lynx "
    "marmot moose otter owl panda pelican penguin puffin robin seal swallow toucan wombat"
)


def generate_handle() -> str:
    """Return a random handle such as `curious_otter_4821`, which reveals nothing about the user."""
    adjective = secrets.choice(_ADJECTIVES.split())
    animal = secrets.choice(_ANIMALS.split())
    return f"{adjective}_{animal}_{secrets.randbelow(10_000)}"


def build_display_name(handle: str) -> str:
    """Return the words of `handle` in title case: "Curious Otter" for `curious_otter_4821`."""
    return " ".join(word.title() for word in handle.split("_") if word.isalpha()) or handle
