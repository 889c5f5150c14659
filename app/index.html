<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Sitewave</title>
    <link rel="icon" href="./web/icon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="./web/page.css" />
  </head>
  <body>
    <noscript>Sitewave needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="./web/main.js"></script>
  </body>
</html>
