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

/*
 * A covered screen keeps its layout on a phone. React Navigation's web stack gives it `display: none`, under which a
 * FlashList measures each row as 0 high and mounts them all.
 */
div[aria-hidden="true"][style*="display: none"] {
  /* biome-ignore lint/complexity/noImportantStyles: `display` is an inline style. */
  display: flex !important;
  visibility: hidden;
}
