<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F2F3F5" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0B0C0E" media="(prefers-color-scheme: dark)" />
    <meta name="referrer" content="no-referrer" />
    <link rel="icon" href="/icons/192.png" />
    <link rel="apple-touch-icon" href="/icons/full.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <title>Diary</title>
    <style>
      :root {
        --ground: #f2f3f5;
        --accent: #086f6b;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --ground: #0b0c0e;
          --accent: #4fd1c5;
        }
      }
      html,
      body,
      #root {
        height: 100%;
        background: var(--ground);
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Drawn inside the control, so that a group with rounded corners cannot clip it. */
      :focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
      }
      /* The inner line keeps the ring visible on a control that is itself filled with the accent. */
      :focus-visible:not(input, textarea) {
        box-shadow: inset 0 0 0 4px var(--ground);
      }
      /*
       * The kit's plain elements. With :where, any style that a component gives wins. They are not positioned, as a
       * View is, since that makes each a layer of its own to paint.
       */
      :where(.box, .words) {
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background-color: transparent;
      }
      :where(.box) {
        display: flex;
        flex: 0 0 auto;
        flex-direction: column;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
      }
      :where(.words) {
        display: inline;
        font:
          14px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        text-align: start;
        unicode-bidi: plaintext;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.one-line, .few-lines) {
        max-width: 100%;
        text-overflow: ellipsis;
      }
      :where(.one-line) {
        min-width: 0;
        overflow: clip;
        white-space: nowrap;
        overflow-wrap: normal;
      }
      :where(.few-lines) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        overflow: clip;
      }
      /* A screen of the stack or a tab. One that is covered is neither laid out, drawn nor reached by a key. */
      .layer {
        position: absolute;
        inset: 0;
        display: flex;
        flex-direction: column;
        contain: strict;
      }
      .layer[aria-hidden] {
        content-visibility: hidden;
        z-index: -1;
      }
      @supports not (content-visibility: hidden) {
        .layer[aria-hidden] {
          display: none;
        }
      }
      /* As wide as the window, so that the wheel works beside the app's column too. */
      .scroller {
        flex: 1 1 0;
        margin: 0 calc(50% - 50vw);
        padding: 0 calc(50vw - 50%);
        overflow: hidden auto;
        contain: strict;
        will-change: scroll-position;
      }
      .rows {
        position: relative;
        flex-shrink: 0;
      }
      .rows > [data-index] {
        position: absolute;
        left: 0;
        right: 0;
        display: flex;
        flex-direction: column;
      }
      /* Icons and stars. They keep within their box, and each clip costs. */
      svg[viewBox$=' 24'] {
        flex-shrink: 0;
        overflow: visible;
      }
      .picture {
        flex: 1 1 0;
        width: 100%;
        min-height: 0;
        border-radius: inherit;
        contain: size;
        object-fit: cover;
      }
      .picture[data-fit='contain'] {
        object-fit: contain;
      }
      /* A layer already, or dimming it at a press would lay the page out again. */
      :where(.touchable) {
        position: relative;
        z-index: 0;
        cursor: pointer;
        touch-action: manipulation;
        -webkit-user-select: none;
        user-select: none;
      }
      .touchable:active {
        opacity: 0.55;
      }
      .touchable[aria-disabled='true'] {
        opacity: 0.45;
        cursor: default;
      }
      [data-letters]::after {
        content: attr(data-letters);
      }
    </style>
  </head>
  <body>
    <noscript>Diary needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
