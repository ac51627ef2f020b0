"""XP, levels, badges and sets."""
