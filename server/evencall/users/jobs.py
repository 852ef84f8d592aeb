from evencall.runtime import Runtime


def erase_due_accounts(runtime: Runtime) -> None:
    pass
