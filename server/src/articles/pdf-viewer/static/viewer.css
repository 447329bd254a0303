/* The page is transparent, so that the app's background shows around the PDF in either theme. */
:root {
  color-scheme: normal;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
}
