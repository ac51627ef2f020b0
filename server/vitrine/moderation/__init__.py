"""Reports, disputes and catalog contributions."""
