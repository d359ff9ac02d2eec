"""An SMTP server on loopback that records what it accepts."""

import socketserver
from contextlib import contextmanager, suppress
from email import message_from_bytes, policy
from threading import Thread


class SmtpHandler(socketserver.StreamRequestHandler):
    def handle(self):
        self.wfile.write(b"220 loopback\r\n")
        with suppress(OSError):
            self.answer_commands()

    def answer_commands(self):
        while line := self.rfile.readline():
            command = line.decode(errors="replace").strip()
            self.server.commands.append(command)
            verb = command.partition(" ")[0].upper()
            if verb == "DATA":
                self.wfile.write(b"354 Go ahead\r\n")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(content, policy=policy.default))
            self.wfile.write(self.server.replies.get(verb, "250 OK").encode() + b"\r\n")
            if verb == "STARTTLS" and self.server.tls_context:
                self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
                self.setup()


@contextmanager
def run_smtp_server():
    """Set `replies[verb]` on the server to change its answer to a command."""
    with socketserver.TCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        server.commands, server.messages = [], []
        server.tls_context = None
        server.replies = {
            "EHLO": "250-loopback\r\n250 AUTH PLAIN",
            "AUTH": "235 Accepted",
            "QUIT": "221 Bye",
        }
        Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()
