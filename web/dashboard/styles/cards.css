.card {
  display: flex;
  overflow: hidden;
  flex-direction: column;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding: 14px 16px 8px;
  gap: 4px 16px;
}

.card-header h2 {
  font-size: 1.067rem;
  font-weight: 800;
}

.card.skeleton {
  min-height: 280px;
  border-color: transparent;
  background: var(--border);
}

.stats {
  display: grid;
  gap: inherit;
  /* Two columns, or one when large text leaves no room for two. */
  grid-template-columns: repeat(auto-fit, minmax(max(8.5rem, 40%), 1fr));
}

.stats .skeleton {
  min-height: 126px;
}

.stat-header {
  display: flex;
  align-items: center;
  padding: 14px 12px 0 16px;
  gap: 10px;
}

.stat-value {
  padding: 6px 16px 10px;
  font-size: 1.734rem;
  font-weight: 800;
  letter-spacing: -0.01em;
  white-space: nowrap;
}

.stat {
  container-type: inline-size;
}

.stat-footer {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
  padding: 7px 16px;
  background: var(--muted-tint);
  font-size: 0.867rem;
  gap: 2px;
}

.stat-footer strong {
  font-weight: 700;
  white-space: nowrap;
}

@container (min-width: 260px) {
  .stat-footer {
    flex-direction: row;
    align-items: center;
    padding-inline: 0;
    gap: 0;
  }
  .stat-footer > * {
    flex: 1 1 auto;
    padding-inline: 8px;
    text-align: center;
  }
  .stat-footer > * + * {
    border-left: 1px solid var(--border);
  }
}

@container (max-width: 190px) {
  .stat-header {
    min-height: 44px;
    padding: 12px 6px 0 12px;
    gap: 7px;
  }
  .stat-header .icon-tile {
    width: 28px;
    height: 28px;
  }
  .stat-header .label {
    letter-spacing: 0.01em;
  }
  .stat-value {
    font-size: 1.467rem;
  }

  .stat-value,
  .stat-footer {
    padding-inline: 12px 4px;
  }
}

@media (min-width: 640px) {
  .stats {
    grid-template-columns: repeat(auto-fit, minmax(max(8.5rem, 20%), 1fr));
  }
}

.legend {
  display: flex;
  gap: 14px;
}

.legend i {
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 6px;
  border-radius: 50%;
}

.chart {
  position: relative;
  flex: 1;
  min-height: 216px;
  margin: 0 12px 10px;
}

.chart > div {
  position: absolute !important;
  inset: 0;
}

.bars {
  padding-bottom: 10px;
}

.bar-row {
  display: block;
  width: 100%;
  min-height: 44px;
  padding: 6px 16px 8px;
}

.bar-text {
  display: flex;
  align-items: baseline;
  margin-bottom: 4px;
  flex-wrap: wrap;
  column-gap: 10px;
  white-space: nowrap;
}

.bar-text > :first-child {
  flex: 1 1 7rem;
}

.bar-text strong {
  font-variant-numeric: tabular-nums;
}

.bar-detail {
  font-size: 0.867rem;
}

.bar-track,
.bar-fill {
  display: block;
  height: 6px;
  border-radius: 3px;
}

.bar-track {
  background: var(--elevated);
}

.bar-fill {
  transition: width 300ms;
}

@media (hover: hover) {
  button.bar-row:hover {
    background: var(--background);
  }
}
