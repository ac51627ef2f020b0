"""Runs the Node servers of this directory, which speak JSON lines on stdin and stdout."""

import json
import subprocess
from contextlib import contextmanager
from pathlib import Path


class NodeServer:
    def __init__(self, process):
        self._process = process
        self.address = self.read_message()

    def read_message(self):
        line = self._process.stdout.readline()
        assert line, "the Node server exited; run `npm ci` at the repository root"
        return json.loads(line)

    def send_command(self, **command):
        print(json.dumps(command), file=self._process.stdin, flush=True)
        return self.read_message()


@contextmanager
def run_node_server(script_name):
    with subprocess.Popen(
        ["node", Path(__file__).with_name(script_name)],
        stdin=subprocess.PIPE,
        stdout=subprocess.PIPE,
        encoding="utf-8",
    ) as process:
        yield NodeServer(process)
        process.stdin.close()
        process.terminate()
