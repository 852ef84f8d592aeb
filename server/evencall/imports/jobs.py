from evencall.runtime import Runtime


def delete_expired_uploads(runtime: Runtime) -> None:
    pass
