/* `emulateFontScale` sets the class and the variables. `!important` overrides inline text styles. */
.font-scaled [dir='auto'] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}
