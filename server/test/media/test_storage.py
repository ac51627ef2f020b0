from pathlib import Path
from unittest.mock import patch

import pytest

from vitrine.gateways.storage import DiskStorageGateway


def test_failed_write_leaves_no_partial_file(tmp_path):
    with patch.object(Path, "replace", side_effect=PermissionError), pytest.raises(PermissionError):
        DiskStorageGateway(tmp_path).write_object("photo.jpg", b"content")

    assert list(tmp_path.iterdir()) == []
