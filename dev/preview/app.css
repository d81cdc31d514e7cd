/* Removes browser styling that a phone does not have. */

* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

input:focus,
textarea:focus {
  outline: none;
}
