/* Color variables come from the app's tokens; see appearance.ts. */
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  background: var(--background);
  color: var(--foreground);
  font-family: system-ui, sans-serif;
  font-size: calc(15px * var(--font-scale, 1));
  line-height: 1.35;
  -webkit-tap-highlight-color: transparent;
  text-size-adjust: 100%;
}

html[data-client='web'] {
  font-family: 'Inter Variable', system-ui, sans-serif;
}

button {
  border: 0;
  background: none;
  color: inherit;
  cursor: pointer;
  font: inherit;
  text-align: inherit;
}

button:active {
  opacity: 0.6;
}

:focus-visible {
  border-radius: 8px;
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}

ol {
  list-style: none;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 0 16px 24px;
}

.report {
  display: grid;
  gap: 12px;
  grid-template-columns: minmax(0, 1fr);
  transition: opacity 150ms 150ms;
}

.report[aria-busy='true'] {
  opacity: 0.5;
}

@media (min-width: 640px) {
  .report {
    grid-template-columns: repeat(12, minmax(0, 1fr));
  }
  .span-full {
    grid-column: span 12;
  }
  .span-wide {
    grid-column: span 7;
  }
  .span-narrow {
    grid-column: span 5;
  }
  .span-half {
    grid-column: span 6;
  }
}

@media (min-width: 960px) {
  .report {
    gap: 16px;
  }
}

.muted {
  color: var(--muted);
}

.caption {
  color: var(--muted);
  font-size: 0.867rem;
  font-weight: 400;
}

.label {
  color: var(--muted);
  font-size: 0.734rem;
  font-weight: 800;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.truncated {
  overflow: hidden;
  min-width: 0;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.clamped {
  display: -webkit-box;
  overflow: hidden;
  min-width: 0;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  overflow-wrap: break-word;
  white-space: normal;
}

.icon {
  flex: none;
  fill: currentColor;
  vertical-align: middle;
}

.tone-primary {
  color: var(--primary);
}
.tone-success {
  color: var(--success);
}
.tone-danger {
  color: var(--danger);
}
.tone-gold {
  color: var(--gold);
}

.icon-tile {
  position: relative;
  display: grid;
  flex: none;
  width: 32px;
  height: 32px;
  place-items: center;
}

.icon-tile::before {
  position: absolute;
  inset: 0;
  border-radius: 36%;
  background: currentColor;
  content: '';
  opacity: 0.12;
}

.link {
  color: var(--primary);
  font-weight: 700;
}

.text-button {
  min-height: 44px;
  padding-inline: 16px;
  color: var(--primary);
  font-weight: 700;
  text-align: center;
}

.context {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 16px;
}

.breadcrumbs {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  margin-block: -6px;
}

.breadcrumbs li {
  display: flex;
  max-width: calc(100vw - 32px);
  align-items: center;
  color: var(--muted);
}

.breadcrumbs button {
  min-height: 44px;
}

.breadcrumbs [aria-current] {
  color: var(--foreground);
  font-weight: 700;
  line-height: 44px;
}

.breadcrumbs .icon {
  margin-inline: 4px;
}

.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: 4px 4px 4px 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
  column-gap: 12px;
}

.notice p {
  flex: 1 1 200px;
  padding-block: 10px;
}

.notice .text-button {
  margin-left: auto;
}

.message {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  padding: 24px;
  gap: 12px;
  text-align: center;
}

.message .icon-tile {
  width: 56px;
  height: 56px;
}

.message p {
  max-width: 340px;
  color: var(--muted);
}

/* In place of a whole report, a message has the size of the app's empty states. */
.page > .message {
  min-height: 85vh;
}

.page > .message .icon-tile {
  width: 104px;
  height: 104px;
  margin-bottom: 8px;
}

.page > .message .icon {
  width: 52px;
  height: 52px;
}

.page > .message h2 {
  font-size: 1.467rem;
  font-weight: 800;
}

.page > .message .text-button {
  min-width: 132px;
  min-height: 52px;
  margin-top: 8px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
}

.skeleton {
  animation: pulse 1.4s ease-in-out infinite;
}

@keyframes pulse {
  50% {
    opacity: 0.45;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
