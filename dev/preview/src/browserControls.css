/* The browser draws its picker icons for the input's colour scheme. */
input[type="date"],
input[type="time"] {
  color-scheme: light dark;
}

/* react-native-web ignores `thumbColor` while a Switch is on, and draws a teal thumb. */
div:has(+ input[role="switch"]:checked) {
  /* biome-ignore lint/complexity/noImportantStyles: the thumb's colour is an inline style. */
  background-color: white !important;
}
