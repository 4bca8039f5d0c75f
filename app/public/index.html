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
