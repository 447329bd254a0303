/* The page is transparent, so that the app's background shows around the PDF in either theme. */
:root {
  color-scheme: normal;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
}

/* Lets the last page scroll to the top. Otherwise "Next page" would not move the final slides. */
.page:last-child::before {
  content: "";
  position: absolute;
  width: 1px;
  height: 100vh;
}
