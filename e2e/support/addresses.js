const { PORT_OFFSET, getPorts } = require('../../dev/environment');

// The tests have their own ports and database, so they can run beside `npm run dev`.
const E2E_PORT_OFFSET = PORT_OFFSET + 10;
const PORTS = getPorts(E2E_PORT_OFFSET);
const API_URL = `http://127.0.0.1:${PORTS.api}`;
const APP_URL = `http://localhost:${PORTS.app}`;

module.exports = { API_URL, APP_URL, E2E_PORT_OFFSET, PORTS };
