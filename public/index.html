<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0D0F14" />
    <title>Wrenwire</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-180.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      :root {
        color-scheme: dark;
      }
      html,
      body {
        height: 100%;
        background: #0d0f14;
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        flex: 1;
        height: 100%;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #ffffff29 transparent;
      }
      html :focus-visible {
        outline: 2px solid #38bdf8;
        outline-offset: -2px;
      }
      /* A field shows focus by its frame. */
      html :is(input, textarea):focus-visible {
        outline: none;
      }
      ::selection {
        background: #38bdf859;
      }
    </style>
  </head>
  <body>
    <noscript>Wrenwire needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
