"""Development tooling. Production runs without this package."""
