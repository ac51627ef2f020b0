"""HTTP plumbing that routers share."""
