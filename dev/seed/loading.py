"""Creates sample accounts and content. Landmarks are real; people and businesses are invented."""

import csv
import json
import tomllib
from datetime import timedelta
from io import BytesIO
from pathlib import Path
from uuid import uuid4

from django.core.files import File
from django.db import transaction
from django.utils import timezone
from PIL import Image

from accounts.models import User
from accounts.users import create_user
from friendships.services import send_friend_request
from lists.saves import create_save
from lists.services import create_list
from tags.models import Tag
from tags.photos import create_photo
from tags.services import create_tag

SEED_DIRECTORY = Path(__file__).parent
FRIEND_PAIRS = [("alex", "giulia"), ("alex", "tom"), ("alex", "maya"), ("tom", "maya")]
PENDING_REQUESTS = [("noah", "alex"), ("alex", "sofia")]


@transaction.atomic
def load_seed() -> None:
    """Do nothing unless the database has no users, so that a developer's changes stay."""
    if User.objects.exists():
        return
    user_by_handle = create_users()
    create_friendships(user_by_handle)
    with (SEED_DIRECTORY / "tags.csv").open(encoding="utf-8") as tags_file:
        tags = [
            create_tag_from_row(user_by_handle[row["owner"]], row)
            for row in csv.DictReader(tags_file)
        ]
    create_lists(user_by_handle, {tag.title: tag for tag in tags})


def create_users() -> dict[str, User]:
    accounts = json.loads((SEED_DIRECTORY / "accounts.json").read_bytes())
    return {
        handle: create_user(
            email=f"{handle}@example.com",
            password=accounts["password"],
            is_email_verified=True,
            handle=handle,
            display_name=display_name,
        )
        for handle, display_name in accounts["displayNames"].items()
    }


def create_friendships(user_by_handle: dict[str, User]) -> None:
    # Two crossed requests become a friendship.
    replies = [(recipient, sender) for sender, recipient in FRIEND_PAIRS]
    for sender, recipient in [*FRIEND_PAIRS, *replies, *PENDING_REQUESTS]:
        send_friend_request(sender=user_by_handle[sender], to_id=user_by_handle[recipient].id)


def read_photo(photo_reference: str) -> File:
    """Read `photos/<name>.jpg`. The reference `<name>:closeup` gives the middle of that photo."""
    name, _, variant = photo_reference.partition(":")
    photo_path = SEED_DIRECTORY / "photos" / f"{name}.jpg"
    if variant != "closeup":
        return File(BytesIO(photo_path.read_bytes()))
    content = BytesIO()
    with Image.open(photo_path) as image:
        left, top = image.width // 5, image.height // 5
        image.crop((left, top, image.width - left, image.height - top)).save(
            content, "JPEG", quality=95
        )
    content.seek(0)
    return File(content)


def split_cell(cell: str) -> list[str]:
    return cell.split(";") if cell else []


def create_tag_from_row(owner: User, row: dict[str, str]) -> Tag:
    created_at = timezone.now() - timedelta(days=float(row["age_days"]))
    photos = [
        create_photo(owner=owner, photo_id=uuid4(), file=read_photo(photo_reference))
        for photo_reference in split_cell(row["photos"])
    ]
    return create_tag(
        owner=owner,
        tag_id=uuid4(),
        photo_ids=[photo.id for photo in photos],
        title=row["title"],
        lat=float(row["lat"]),
        lng=float(row["lng"]),
        address=row["address"],
        category=row["category"],
        subcategory=row["subcategory"] or None,
        rating=int(row["rating"]) if row["rating"] else None,
        visit_status=row["visit_status"],
        visibility=row["visibility"],
        labels=split_cell(row["labels"]),
        note=row["note"],
        created_at=created_at,
        updated_at=created_at,
    )


def create_lists(user_by_handle: dict[str, User], tag_by_title: dict[str, Tag]) -> None:
    definitions = tomllib.loads((SEED_DIRECTORY / "lists.toml").read_text(encoding="utf-8"))
    for definition in definitions["lists"]:
        owner = user_by_handle[definition["owner"]]
        tag_list = create_list(
            owner=owner,
            list_id=uuid4(),
            name=definition["name"],
            description=definition.get("description"),
            visibility=definition["visibility"],
        )
        for title in definition["tags"]:
            create_save(
                owner=owner, save_id=uuid4(), list_id=tag_list.id, tag_id=tag_by_title[title].id
            )
