<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#1A1C22" />
    <link rel="icon" href="/icon.svg" />
    <title>Aisleworks</title>
  </head>
  <body>
    <div id="root"></div>
    <aside id="dev-panel" aria-label="Dev panel"></aside>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
