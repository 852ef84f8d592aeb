"""Prints the OpenAPI document."""

import json

from evencall.bootstrap.application import declare_api

if __name__ == "__main__":
    print(json.dumps(declare_api().openapi(), indent=2))
