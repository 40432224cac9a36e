from typing import Annotated

from fastapi import Depends, Request

from volvelle_server.apps.media.storage import PhotoStorage


async def get_storage(request: Request) -> PhotoStorage:
    storage: PhotoStorage = request.state.storage
    return storage


StorageDependency = Annotated[PhotoStorage, Depends(get_storage)]
