from evencall.runtime import Runtime


def deliver_notice(runtime: Runtime, notice_id: str) -> None:
    pass


def process_stale_notices(runtime: Runtime) -> None:
    pass
