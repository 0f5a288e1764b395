html {
  background: #1e293b;
}

/* A phone-wide column. The transform makes it contain dialogs too, which have a fixed position. */
body {
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
}

/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}
