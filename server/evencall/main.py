"""The API's production entry point: `uvicorn evencall.main:app`."""

import gc

from evencall.bootstrap.application import create_app
from evencall.bootstrap.production import build_production_adapters, load_production_settings
from evencall.infrastructure.log_redaction import configure_logging
from evencall.infrastructure.middleware import RequireHttpsMiddleware

configure_logging()
settings = load_production_settings()
app = create_app(settings, build_production_adapters(settings))
app.add_middleware(RequireHttpsMiddleware, public_url=settings.public_url)
# Objects created at import live as long as the process; full collections need not scan them.
gc.freeze()
