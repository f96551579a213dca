/* Fields draw their own focus border, as they do on a phone. */
input,
textarea {
  outline: none;
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
