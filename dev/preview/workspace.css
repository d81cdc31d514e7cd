.workspace {
  --surface: light-dark(#fff, #1d201d);
  --fill: light-dark(#eef0ea, #2b302b);
  --accent: light-dark(#4f6648, #a3b899);

  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 5vw, 72px);
  background: linear-gradient(160deg, light-dark(#eef1ea, #1a1f19), light-dark(#d9e2d6, #0b0d0b));
  color: light-dark(#242824, #f2f4f0);
  font:
    14px/1.4 -apple-system,
    Roboto,
    'Segoe UI',
    Arial,
    sans-serif;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #0c0d0c;
  border-radius: 58px;
  box-shadow:
    0 0 0 2px #555b55,
    0 24px 64px rgb(20 30 18 / 35%);
  overflow: hidden;
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.status-bar {
  position: absolute;
  inset: 11px 0 auto;
  display: grid;
  grid-template-columns: 1fr 112px 1fr;
  place-items: center;
  font-size: 16px;
  font-weight: 600;
  pointer-events: none;
}

.camera-cutout {
  width: 100%;
  height: 32px;
  border-radius: 16px;
  background: #000;
}

.home-indicator {
  position: absolute;
  inset: auto 128px 8px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
  pointer-events: none;
}

.dev-panel {
  display: grid;
  gap: 12px;
  width: 380px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  scrollbar-width: thin;
}

.dev-panel :is(h1, h2, p) {
  margin: 0;
}

.dev-panel h1 {
  font-size: 22px;
}

.dev-panel h2 {
  font-size: 15px;
}

.dev-panel p {
  color: light-dark(#565d56, #b0b7ae);
  font-size: 13px;
}

.dev-panel section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}

.dev-panel :is(button, select) {
  flex: none;
  height: 32px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: var(--fill);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.dev-panel select {
  width: 140px;
  border-right: 8px solid transparent;
}

.dev-panel button:hover {
  background: var(--accent);
  color: var(--surface);
}

.panel-row {
  display: flex;
  align-items: center;
  gap: 6px;
  overflow-wrap: anywhere;
}

.panel-row > :first-child {
  flex: 1;
}

.alert-list {
  display: grid;
  gap: 10px;
  max-height: 190px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  scrollbar-width: thin;
}
