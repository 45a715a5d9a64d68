"""One module per family of measures. Each adds its sums to a report's `GroupedSums`."""
