"""A TCP proxy on the loopback interface that can simulate the failure of the server behind it."""

import select
import socket
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        proxy = self.server
        proxy.connection_count += 1
        with suppress(OSError), socket.create_connection(proxy.target_address) as target:
            peers = {self.request: target, target: self.request}
            while proxy.state != "down":
                for source in select.select(list(peers), [], [], 0.02)[0]:
                    content = source.recv(65536)
                    if not content or proxy.state == "down":
                        return
                    if proxy.state == "up":
                        peers[source].sendall(content)


class TcpProxy(ThreadingTCPServer):
    """`state` is `up`, `down` (connections are closed) or `hanging` (data is discarded)."""

    daemon_threads = True

    def __init__(self, target_address):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        self.target_address = target_address
        self.port = self.server_address[1]
        self.state = "up"
        self.connection_count = 0
        Thread(target=self.serve_forever, args=[0.01]).start()

    def __exit__(self, *_exception):
        self.state = "down"
        self.shutdown()
        self.server_close()
