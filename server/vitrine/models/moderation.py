"""Reports and the log of moderators' decisions."""
