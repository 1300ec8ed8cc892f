/* React Native's defaults. In a layer, so that any style of the app's wins. */
@layer {
  .box,
  .words {
    box-sizing: border-box;
    flex-shrink: 0;
    min-width: 0;
    min-height: 0;
    margin: 0;
    padding: 0;
    border: 0 solid;
  }
  .box {
    display: flex;
    flex-direction: column;
    align-content: flex-start;
    align-items: stretch;
  }
  .words {
    text-align: start;
    unicode-bidi: plaintext;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }
  svg {
    flex-shrink: 0;
  }
  /* Inside a View, each child covers those before it, absolute or not. */
  :not(.box, .words, form) > :is(.box, .words, svg) {
    position: relative;
  }
  .clamped {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    overflow: clip;
    text-overflow: ellipsis;
  }
  .target {
    background: none;
    cursor: pointer;
    touch-action: manipulation;
  }
  .target:is(:active, [data-held]) {
    opacity: 0.7;
  }
  .target:disabled {
    cursor: default;
  }
}
