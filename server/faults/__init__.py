"""The fault run, `npm run faults`: production processes under load, with failing dependencies."""
