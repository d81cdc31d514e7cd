/* Makes react-native-web's output look as it does on a phone. */

html {
  color-scheme: light dark;
  background: light-dark(#f5f5f2, #121412);
  -webkit-tap-highlight-color: transparent;
}

div,
textarea {
  scrollbar-width: none;
}

/* Yoga lets text shrink below the width of its longest word. */
:where([dir='auto']) {
  min-width: 0;
}

:focus-visible {
  outline: 2px solid light-dark(#8b9d83, #7c9173);
  outline-offset: 2px;
}

input:read-write,
textarea {
  outline: none;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* Shown while a journal is being seeded. */
#root:empty::after {
  content: 'Preparing the preview…';
  margin: auto;
  color: light-dark(#5f665f, #b0b7ae);
  font: 14px sans-serif;
}

/* A Switch is a track, a thumb and a transparent input. `!important` overrides their inline styles. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:nth-child(1) {
  height: 100%;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  left: 0;
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background: #fff !important;
  box-shadow: 0 2px 4px rgb(0 0 0 / 25%) !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 20px;
}

div:has(> input[role='switch']:disabled) {
  opacity: 0.5;
}

div:has(> input[role='switch']:focus-visible) {
  border-radius: 16px;
  outline: auto;
}

/*
 * env(safe-area-inset-*) is zero in an iframe. This pads the element that react-native-safe-area-context measures,
 * so the app lays out around the frame's status bar and home indicator.
 */
html.framed {
  --safe-area-top: 50px;
}

html.framed div[style*='safe-area-inset'] {
  padding: var(--safe-area-top) 0 28px !important;
}

/*
 * A covered screen keeps its layout on a phone. Under the web stack's `display: none`, a list would measure every row
 * as 0 px high and mount all of them.
 */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Reels are silent, and a phone's player has no browser menu. */
video::-webkit-media-controls-mute-button,
video::-webkit-media-controls-fullscreen-button {
  display: none;
}
