def send_request(client, recipient):
    return client.post("/friendships", {"toId": recipient.id})


def answer_request(client, friendship_id, status):
    return client.patch(f"/friendships/{friendship_id}", {"status": status})


def list_friendships(client):
    return client.get("/friendships").json()["results"]


def list_statuses(client):
    return [friendship["status"] for friendship in list_friendships(client)]
