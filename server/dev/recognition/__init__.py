"""Tools around box recognition: the photo simulator and the fitting of the confidence model."""
