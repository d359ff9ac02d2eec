"""`python -m tuvalle.openapi` prints the OpenAPI document."""

import json

from tuvalle.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False))
