/* Applies before the bundle has loaded, so that the window does not flash white. */
html {
  background-color: #0e0e10;
  color-scheme: dark;
}

* {
  scrollbar-color: rgb(255 255 255 / 20%) transparent;
  scrollbar-width: thin;
}
