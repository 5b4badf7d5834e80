<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <meta name="referrer" content="strict-origin" />
    <meta name="robots" content="noindex" />
    <title>Wrenwire console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/console.css" />
    <script type="module" src="/console.js"></script>
  </head>
  <body>
    <noscript>The console needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
