from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest


@pytest.fixture
def start_http_server():
    """Return a function that serves `handle_request(handler)` on loopback and returns the URL."""
    servers = []

    def start_server(handle_request):
        class Handler(BaseHTTPRequestHandler):
            def send_reply(self):
                status_code, body = handle_request(self)
                self.send_response(status_code)
                self.end_headers()
                self.wfile.write(body)

            do_GET = do_POST = do_CONNECT = send_reply  # noqa: N815

        servers.append(HTTPServer(("127.0.0.1", 0), Handler))
        Thread(target=servers[-1].serve_forever, args=[0.01], daemon=True).start()
        return f"http://127.0.0.1:{servers[-1].server_port}"

    yield start_server
    for server in servers:
        server.shutdown()
        server.server_close()
