"""A fake of the Meta Graph API and its login dialog, for development and tests."""
