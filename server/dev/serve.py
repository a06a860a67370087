"""Serve the API and the sockets. A `PUBLIC_BASE_URL` on the LAN makes a phone able to connect."""

from dev.app import create_app
from dev.settings import API_PORT, DevelopmentSettings
from hereabouts.settings import LOOPBACK_HOSTS

if __name__ == "__main__":
    settings = DevelopmentSettings()
    is_loopback = settings.public_base_url.host in LOOPBACK_HOSTS
    create_app(settings).run(host="127.0.0.1" if is_loopback else "0.0.0.0", port=API_PORT)
