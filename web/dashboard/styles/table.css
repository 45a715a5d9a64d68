.table-header {
  padding-block: 10px;
}

.segments {
  display: flex;
  overflow-x: auto;
  border-radius: 12px;
  background: var(--elevated);
}

.segments button {
  flex: 1 1 auto;
  min-height: 44px;
  padding-inline: 10px;
  border: 3px solid transparent;
  border-radius: 12px;
  background-clip: padding-box;
  color: var(--muted);
  font-size: 0.867rem;
  font-weight: 700;
  text-align: center;
}

.segments button[aria-pressed='true'] {
  background-color: var(--card);
  color: var(--primary);
}

@media (max-width: 639px) {
  .segments {
    width: 100%;
    margin-top: 6px;
  }
  .segments button {
    padding-inline: 2px;
  }
}

@media (pointer: fine) {
  .segments button {
    min-height: 34px;
  }
}

.table-scroller {
  position: relative;
  overflow-x: auto;
}

.breakdown {
  width: 100%;
  border-spacing: 0;
  font-variant-numeric: tabular-nums;
}

.breakdown th,
.breakdown td {
  height: 44px;
  border-top: 1px solid var(--border);
  background: var(--card);
  text-align: right;
}

.breakdown td {
  padding-inline: 8px;
  white-space: nowrap;
}

.breakdown th button {
  display: flex;
  width: 100%;
  min-height: 44px;
  align-items: center;
  justify-content: flex-end;
  padding: 4px 8px;
  gap: 2px;
  letter-spacing: inherit;
  text-transform: inherit;
}

.breakdown thead th {
  min-width: 92px;
}

.breakdown th[aria-sort] {
  color: var(--primary);
}

.breakdown tr > :first-child {
  position: sticky;
  left: 0;
  text-align: left;
}

.breakdown tr > :first-child button {
  width: max-content;
  max-width: clamp(160px, 28vw, 380px);
  justify-content: flex-start;
  padding-left: 16px;
}

.breakdown td:last-child,
.breakdown th:last-child button {
  padding-right: 16px;
}

.breakdown tfoot th,
.breakdown tfoot td {
  background: var(--background);
  font-weight: 700;
}

.breakdown tfoot th {
  padding-left: 16px;
}

@media (max-width: 639px) {
  .breakdown tr > :first-child {
    border-right: 1px solid var(--border);
  }
}

@media (hover: hover) {
  .breakdown tbody tr:hover > * {
    background: var(--background);
  }
}

.table-footer {
  padding: 12px 16px;
  border-top: 1px solid var(--border);
  text-align: center;
}

.narrow-hint {
  display: none;
}

@media (max-width: 639px) and (pointer: coarse) {
  .narrow-hint {
    display: block;
  }
}

button.table-footer {
  padding-block: 0;
}
