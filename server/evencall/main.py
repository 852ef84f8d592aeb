"""The API's production entry point: `uvicorn evencall.main:app`."""

import gc

from evencall.application import create_app
from evencall.log_redaction import configure_logging
from evencall.middleware import RequireHttpsMiddleware
from evencall.production import build_production_adapters, load_production_settings

configure_logging()
settings = load_production_settings()
app = create_app(settings, build_production_adapters(settings))
app.add_middleware(RequireHttpsMiddleware, public_url=settings.public_url)
# Objects created at import live as long as the process; full collections need not scan them.
gc.freeze()
