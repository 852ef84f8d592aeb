from evencall.runtime import Runtime


def close_started_swaps(runtime: Runtime) -> None:
    pass
