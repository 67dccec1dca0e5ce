"""Gives an account one of everything that a user can own."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests.support.sharing import connect_accounts, create_invite_code, deliver_item, send_item
from tests.support.sync_client import SyncClient, build_change, build_season

IMPORT_FILE = {"file": ("list.csv", b"title,category\nArrival,movie\n")}


def upload_photo(account):
    image = BytesIO()
    Image.new("RGB", (20, 20)).save(image, "PNG")
    photo_id = str(uuid4())
    files = {"file": ("photo.png", image.getvalue())}
    account.client.put(f"/artwork/{photo_id}", files=files).raise_for_status()
    return photo_id


def upload_import(account, files=IMPORT_FILE):
    return account.client.post("/imports", files=files).raise_for_status().json()["id"]


def fill_library(account):
    library = SyncClient(account)
    item_id = library.save_item("Dark", "tv")
    library.apply(
        build_season(item_id, 1),
        build_change("person", name="Mum"),
        build_change("recommenderNote", itemId=item_id, reason="Twisty"),
        build_change("folder", name="Weekend"),
        build_change("goal", target=2, deadline="2099-01-01"),
        build_change("rankedList", name="Best", itemIds=[item_id]),
    )


def populate_account(account, friend):
    """`account` must be premium. Return the id of its resource in each collection with a URL."""
    fill_library(account)
    create_invite_code(account)
    connection = connect_accounts(friend, account)
    account.client.put("/account/push", json={"pushToken": "phone", "isEnabled": True})
    send_item(account, friend).raise_for_status()
    return {
        "connections": connection["id"],
        "inbox": deliver_item(friend, account)["id"],
        "artwork": upload_photo(account),
        "imports": upload_import(account),
    }
