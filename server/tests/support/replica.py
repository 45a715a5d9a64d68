from collections import defaultdict
from typing import Any
from uuid import UUID

from fastapi.testclient import TestClient


class Replica:
    """A minimal consumer of the change feed."""

    def __init__(self, client: TestClient, page_size: int = 1000) -> None:
        self.client = client
        self.page_size = page_size
        self.cursor = ""
        self.records: defaultdict[str, dict[UUID, Any]] = defaultdict(dict)

    def pull_page(self) -> Any:
        params = {"cursor": self.cursor, "limit": str(self.page_size)}
        page = self.client.get("/sync/changes", params=params).raise_for_status().json()
        if page["reset"]:
            self.records.clear()
        for deletion in page["deletions"]:
            self.records[deletion["collection"]].pop(UUID(deletion["id"]), None)
        for collection, records in page["records"].items():
            self.records[collection] |= {UUID(record["id"]): record for record in records}
        self.cursor = page["nextCursor"]
        return page

    def pull(self) -> None:
        while self.pull_page()["hasMore"]:
            pass

    def get_ids(self, collection: str) -> set[UUID]:
        return set(self.records[collection])
