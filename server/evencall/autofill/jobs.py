from evencall.runtime import Runtime


def run_autofill(runtime: Runtime, run_id: str) -> None:
    pass


def process_stale_runs(runtime: Runtime) -> None:
    pass
