import json
import subprocess
import sys

# Logging is configured once per process, so the test uses its own.
SCRIPT = """
import logging, sys
from vitrine.core.logs import configure_logging

configure_logging()
error = ValueError(sys.argv[1])
error.add_note(sys.argv[1])
logging.error("task_failed", exc_info=ExceptionGroup("tasks", [error]))
"""


def test_nested_exception_is_logged_without_its_message():
    command = [sys.executable, "-c", SCRIPT, "lea@example.com"]

    output = subprocess.run(command, capture_output=True, text=True, check=True).stdout

    assert json.loads(output)["exception"][0]["exceptions"][0][0]["exc_type"] == "ValueError"
    assert "lea@example.com" not in output
