"""Writes the OpenAPI document: `python -m volvelle_server.openapi openapi.json`."""

import argparse
import json
from pathlib import Path

from volvelle_server.main import create_application


def render_openapi_document() -> str:
    return json.dumps(create_application(settings=None).openapi(), indent=2) + "\n"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_path", type=Path)
    parser.parse_args().output_path.write_text(render_openapi_document())


if __name__ == "__main__":
    main()
