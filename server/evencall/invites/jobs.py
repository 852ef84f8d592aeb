from evencall.runtime import Runtime


def send_invite(runtime: Runtime, invite_id: str) -> None:
    pass


def process_stale_invites(runtime: Runtime) -> None:
    pass
