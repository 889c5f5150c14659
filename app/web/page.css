html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

body {
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

/* theme/SystemChrome.web.js sets the variables. */
#root :focus-visible,
[role='dialog'] :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

/* A button's ring goes outside, where its fill cannot hide it. */
#root button:focus-visible,
[role='dialog'] button:focus-visible {
  outline-offset: 1px;
}

/* Text fields ring their frame, and landmarks take focus only to be announced. */
#root :is(input:not([type='checkbox']), main):focus-visible,
[role='dialog'] input:not([type='checkbox']):focus-visible {
  outline: none;
}

* {
  scrollbar-color: var(--control) transparent;
  scrollbar-width: thin;
}

form {
  display: contents;
}
