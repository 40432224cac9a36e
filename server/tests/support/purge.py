import asyncio
from datetime import UTC, datetime, timedelta

from tests.support.deployment import wait_until
from volvelle_server.apps.media.storage import PhotoStorage
from volvelle_server.apps.purge.service import run_purge
from volvelle_server.config.database import Database


def try_purge(deployment, *, day):
    """Run the purge as if `day` days had passed, and return whether it took the lock."""

    async def purge():
        database = Database(deployment.database_url, pool_size=2)
        now = datetime.now(UTC) + timedelta(days=day)
        try:
            return await run_purge(database, PhotoStorage(deployment.media_directory), now=now)
        finally:
            await database.close()

    return asyncio.run(purge())


def purge_on_day(deployment, day):
    # An instance's own start-up purge can still hold the lock.
    wait_until(lambda: try_purge(deployment, day=day))
