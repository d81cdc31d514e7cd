.sheet select {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  appearance: none;
  background: var(--system-fill);
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-align: center;
  cursor: pointer;
}

.calendar-toolbar {
  display: flex;
  gap: 6px;
}

.calendar-toolbar button {
  width: 44px;
  color: var(--system-tint);
  font-size: 28px;
}

.calendar-toolbar button:first-of-type {
  margin-left: auto;
}

.calendar-grid {
  display: grid;
  grid-template: 36px repeat(6, 44px) / repeat(7, minmax(0, 1fr));
  place-items: center;
}

.calendar-grid span {
  color: var(--system-text-muted);
  font-size: 12px;
  font-weight: 600;
  text-transform: uppercase;
}

.calendar-grid button {
  width: 44px;
  border-radius: 50%;
  font-size: 18px;
}

.calendar-grid button[aria-pressed='true'] {
  background: var(--system-tint);
  color: var(--system-surface);
  font-weight: 600;
}

.time-input {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 32px 0 40px;
  font-size: 32px;
}

.time-input select {
  width: 80px;
  height: 72px;
}
