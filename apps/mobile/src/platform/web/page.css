html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  overscroll-behavior: none;
  background: #fbf5ee;
}
@media (prefers-color-scheme: dark) {
  body {
    background: #1b1214;
  }
}
#root {
  display: flex;
}
* {
  scrollbar-width: thin;
  scrollbar-color: #9c8779 transparent;
}

/* One color that stands out in both themes. Text fields show focus on their own box. */
:focus-visible:not(input, textarea),
.picker:focus-within {
  outline: 2px solid #c8622f;
  outline-offset: 2px;
}
/* A screen's scrolling part reaches the window's edges. A heading takes the focus only to be read out. */
main > :focus-visible:not(input, textarea) {
  outline-offset: -2px;
}
:is(h1, h2)[tabindex]:focus-visible,
[data-by-touch]:focus-visible {
  outline: none;
}

.pages {
  position: relative;
  z-index: 0;
  flex: 1;
}
.page {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  contain: strict;
}
.page[hidden] {
  display: none;
}
/* Out of reach like `display: none`, but its layout is kept for her return. */
.page[aria-hidden='true'] {
  z-index: -1;
  content-visibility: hidden;
}
@supports not (content-visibility: hidden) {
  .page[aria-hidden='true'] {
    display: none;
  }
}

form {
  display: contents;
}

.picker {
  position: relative;
  border-radius: 12px;
}
.picker input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  font-size: 16px;
  opacity: 0;
  appearance: none;
  cursor: pointer;
}
