.system-ui {
  --system-surface: light-dark(#fbfbfd, #242426);
  --system-fill: light-dark(#ebebef, #3a3a3c);
  --system-text-muted: light-dark(#5c5c62, #b4b4ba);
  --system-tint: light-dark(#4f6648, #a3b899);
  --system-danger: light-dark(#c4211a, #ff9089);

  position: fixed;
  box-sizing: border-box;
  background: var(--system-surface);
  color: light-dark(#111113, #f5f5f7);
  font:
    16px/1.35 -apple-system,
    Roboto,
    'Segoe UI',
    Arial,
    sans-serif;
}

:where(.system-ui) h2 {
  margin: 0;
  font-size: 17px;
  font-weight: 600;
}

:where(.system-ui) button {
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.system-ui button:active {
  opacity: 0.6;
}

.backdrop {
  position: fixed;
  inset: 0;
  background: rgb(0 0 0 / 40%);
}

.alert {
  top: 50%;
  left: 50%;
  width: min(300px, 100% - 32px);
  max-height: 80%;
  padding: 22px 16px 16px;
  border-radius: 30px;
  overflow: auto;
  overflow-wrap: anywhere;
  translate: -50% -50%;
}

.alert h2 {
  margin: 0 8px;
}

.alert p {
  margin: 6px 8px 0;
  color: var(--system-text-muted);
  font-size: 15px;
  white-space: pre-line;
}

.alert-actions {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 8px;
  margin-top: 20px;
}

.alert-actions button {
  flex: 1;
  min-width: fit-content;
  padding: 13px 14px;
  border-radius: 24px;
  background: var(--system-fill);
  font-weight: 600;
}

.alert-actions .primary {
  background: var(--system-tint);
  color: var(--system-surface);
}

.alert-actions .destructive {
  color: var(--system-danger);
}

.sheet {
  inset: auto 0 0;
  max-height: 90%;
  padding: 8px 16px 32px;
  border-radius: 24px 24px 0 0;
  overflow: auto;
}

.sheet-header {
  display: grid;
  grid-template-columns: 60px 1fr 60px;
  align-items: center;
  margin-bottom: 8px;
  text-align: center;
}

.sheet-header button {
  color: var(--system-tint);
}

.contact {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 10px 4px;
  border-top: 1px solid var(--system-fill);
}

.contact-initial {
  width: 40px;
  border-radius: 50%;
  background: var(--system-fill);
  font-weight: 600;
  line-height: 40px;
}

.banner {
  /* react-native-web gives a Modal z-index 9999. */
  z-index: 10000;
  inset: calc(var(--safe-area-top, 0px) + 8px) 8px auto;
  display: flex;
  border-radius: 22px;
  box-shadow: 0 8px 32px rgb(0 0 0 / 28%);
  font-size: 15px;
}

.banner-content {
  display: grid;
  flex: 1;
  grid-template-columns: 38px 1fr;
  align-items: center;
  column-gap: 12px;
  padding: 14px 0 14px 14px;
  overflow-wrap: anywhere;
  text-align: left;
}

.banner-icon {
  grid-row: span 2;
  border-radius: 9px;
  background: #4f6648;
  color: #fff;
  font-size: 22px;
  line-height: 38px;
  text-align: center;
}

.banner-dismiss {
  width: 44px;
  color: var(--system-text-muted);
  font-size: 22px;
}
