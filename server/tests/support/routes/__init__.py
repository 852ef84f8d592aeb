"""A valid request to every route, in one module a feature. `group_routes` collects the modules.

A module defines:

- `ORDER`: requests are sent in ascending order, and each must succeed when the Owner of a
  populated group sends them in turn. Rows are created in descending order, so that no other
  feature's rows make a pending preview stale.
- `ROUTES`: a list of `GroupRoute` and `UserRoute`.
- Optionally `DEPARTURE_ROUTES`: routes after which the sender is no longer the group's Owner.
- Optionally `create_rows(population)`: adds the feature's rows to a populated group and returns
  the values of the `{name}` parameters in its routes.
"""
